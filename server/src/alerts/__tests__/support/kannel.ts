import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { vi } from 'vitest';

import { freePort } from '../../../../../testing/ports';

/** A real Kannel on loopback, whose carrier is its own `fakesmsc`. */
export async function startKannel(programs: Record<'bearerbox' | 'smsbox' | 'fakesmsc', string>) {
  const [admin, box, carrier, sendsms] = await Promise.all(Array.from({ length: 4 }, freePort));
  const password = randomUUID();
  const folder = await mkdtemp(join(tmpdir(), 'safety-kannel-'));
  const config = join(folder, 'kannel.conf');
  await writeFile(
    config,
    `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = ${randomUUID()}
smsbox-port = ${box}
smsbox-interface = 127.0.0.1
dlr-storage = internal

group = smsc
smsc = fake
smsc-id = carrier
port = ${carrier}
our-host = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1
global-sender = 10690000

group = sendsms-user
username = safety
password = ${password}
concatenation = true
max-messages = 10
`,
  );

  const children: ChildProcess[] = [];
  function run(program: string, args: string[]) {
    const child = spawn(program, args, { cwd: folder });
    children.push(child);
    const output = { text: '' };
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output.text += text));
    return output;
  }
  const listening = (port: number) => vi.waitFor(() => fetch(`http://127.0.0.1:${port}/`), 20_000);
  const printed = (output, pattern: RegExp) =>
    vi.waitFor(() => {
      if (!pattern.test(output.text)) throw new Error(`No ${pattern} in:\n${output.text}`);
    }, 20_000);

  async function close() {
    await Promise.all(
      children.filter((child) => child.kill('SIGKILL')).map((child) => once(child, 'close')),
    );
    await rm(folder, { recursive: true, force: true });
  }

  try {
    await printed(run(programs.bearerbox, [config]), /Start-up done/);
    const smsbox = run(programs.smsbox, [config]);
    const handset = run(programs.fakesmsc, [
      '-H',
      '127.0.0.1',
      '-r',
      `${carrier}`,
      '-m',
      '0',
      '1 2 text unused',
    ]);
    await Promise.all([listening(sendsms), printed(smsbox, /Connected to bearerbox/)]);
    return {
      env: {
        SMS_KANNEL_URL: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`,
        SMS_KANNEL_USER: 'safety',
        SMS_KANNEL_PASSWORD: password,
      },
      /** The parts that reached a number, from fakesmsc's log of percent-encoded UTF-16BE. */
      partsFor: (phone: string) =>
        [...handset.text.matchAll(/Got message \d+: <\S+ (\S+) .*?(\S+)>/g)]
          .filter(([, to]) => to.endsWith(phone))
          .map(([, , data]) =>
            Buffer.from(unescape(data.replaceAll('+', ' ')), 'latin1')
              .swap16()
              .toString('utf16le'),
          ),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, type TestContext } from 'vitest';

import { freePort } from '../../../../testing/ports';
import { programOrSkip } from '../../../../testing/programs';

const CERTIFICATE = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1
  -subj /CN=safety.example.com -keyout key.pem -out fullchain.pem`;

/**
 * The shipped site on loopback, with a throwaway certificate, in front of these servers. Since
 * `fetch` cannot be told to trust that certificate, the site also answers without TLS at `url`.
 */
export async function startNginx(context: TestContext, upstreams: string[]) {
  const [nginx, openssl] = ['nginx', 'openssl'].map((name) => programOrSkip(name, context));
  const folder = mkdtempSync(join(tmpdir(), 'safety-nginx-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  execFileSync(openssl, CERTIFICATE.split(/\s+/), { cwd: folder, stdio: 'pipe' });

  const [redirecting, secure, plain] = (await Promise.all([1, 2, 3].map(freePort))).map(
    (port) => `127.0.0.1:${port}`,
  );
  const site = readFileSync(new URL('../../../../deploy/nginx.conf', import.meta.url), 'utf8')
    .replace('listen 80', `listen ${redirecting}`)
    .replace('listen 443', `listen ${plain}; listen ${secure}`)
    .replaceAll('/etc/ssl/workplace-safety', folder)
    .replace(
      'server 127.0.0.1:8080;',
      upstreams.map((url) => `server ${new URL(url).host};`).join(''),
    );
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  const file = join(folder, 'nginx.conf');
  const main = 'daemon off; master_process off; pid nginx.pid; events {}';
  writeFileSync(file, `${main} http { access_log off; ${scratch.join('')}\n${site} }`);
  const child = spawn(nginx, ['-p', folder, '-c', file, '-e', 'stderr'], { stdio: 'ignore' });
  onTestFinished(async () => void (child.kill() && (await once(child, 'exit'))));

  const url = `http://${plain}`;
  await expect.poll(async () => (await fetch(`${url}/api/health`)).status).toBe(200);
  return {
    url,
    secureUrl: `https://${secure}`,
    redirectingUrl: `http://${redirecting}`,
    certificate: readFileSync(join(folder, 'fullchain.pem')),
  };
}

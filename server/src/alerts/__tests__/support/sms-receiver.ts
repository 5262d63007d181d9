import { randomBytes } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

import { type Answer, serveOnLoopback } from './loopback';

export interface Sms {
  id: string;
  to: string;
  text: string;
  template: string;
  params: Record<string, string>;
  receiptUrl: string;
}

/** An operator's webhook gateway. Give its `env` to the server. It takes only signed messages. */
export async function startSmsReceiver() {
  const secret = `whsec_${randomBytes(24).toString('base64')}`;
  const { url, close } = await serveOnLoopback(async ({ headers }, body) => {
    let sms: Sms;
    try {
      sms = new Webhook(secret).verify(body, headers as Record<string, string>) as Sms;
    } catch {
      return { status: 401 };
    }
    if (sms.id !== headers['webhook-id']) return { status: 400 };
    receiver.attempts.push(sms);
    const answer = await receiver.answer(sms);
    if ((answer.status ?? 200) < 300) receiver.messages.push(sms);
    return answer;
  });
  const receiver = {
    env: { SMS_WEBHOOK_URL: `${url}/sms`, SMS_WEBHOOK_SECRET: secret },
    /** Everything that came, and what of it was accepted. */
    attempts: [] as Sms[],
    messages: [] as Sms[],
    /** Replace it to fail, or to be slow. */
    answer: (_sms: Sms): Answer | Promise<Answer> => ({}),
    confirm: ({ receiptUrl }: Sms, receipt: object = { status: 'delivered' }) =>
      fetch(receiptUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(receipt),
      }),
    close,
  };
  return receiver;
}

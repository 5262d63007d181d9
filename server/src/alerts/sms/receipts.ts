import { smsReceiptApi as api } from '@safety/domain/alerts/channels-api';
import { pathTo } from '@safety/domain/common/endpoint';
import { found } from '@safety/domain/common/refusal';

import type { Services } from '../../organisations/directories';
import type { Outcome } from '../../platform/db/writes';
import { decide, type Route } from '../../platform/http/routes';
import type { Platform } from '../../platform/services';
import { type Receipt, receiptWrites } from '../record';

const PURPOSE = 'sms-receipt';

/** Signed for one message and told only to its gateway, so calling it proves who is calling. */
export function receiptUrl({ keys, publicUrl }: Platform, alertId: string): string {
  return `${publicUrl()}/api${pathTo(api.webhook, { token: keys.sign(PURPOSE, alertId) })}`;
}

export function smsReceiptRoutes(services: Services): Route[] {
  const { db, keys } = services;

  async function receive(
    token: string,
    receipt: Receipt | null,
  ): Promise<Outcome<Record<string, never>>> {
    const id = found(keys.verify<string>(PURPOSE, token));
    const alert = found(
      await db.selectFrom('alerts').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    return { writes: receipt ? await receiptWrites(services, alert, receipt) : [], answer: {} };
  }

  return [
    decide(api.webhook, ({ params, body: { status, code }, now }) =>
      receive(params.token, {
        fault: status === 'failed' ? 'undelivered' : null,
        // A careless gateway may put the phone number in it.
        faultCode: code?.replace(/\d{7,}/g, '…'),
        at: now,
      }),
    ),
    decide(api.kannel, ({ params, query: { type }, now }) => {
      // Types 4 and 8 say only that it is on its way.
      if (type === '4' || type === '8') return receive(params.token, null);
      const fault = ({ 1: null, 2: 'undelivered', 16: 'rejected' } as const)[type];
      return receive(params.token, { fault, faultCode: `DLR ${type}`, at: now });
    }),
  ];
}

import { MINUTE, SECOND } from '@safety/domain/common/time';

import type { Services } from '../../organisations/directories';
import type { Row } from '../../platform/db/tables';
import { insert, remove, type Write } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import { drainRows } from '../../platform/jobs/each-row';
import { leaseDue } from '../../platform/jobs/lease';
import type { Worker } from '../../platform/jobs/workers';
import { receiptWrites } from '../record';

declare module '../../platform/events' {
  interface Events {
    'wechat.receipt': { msgid: string };
  }
}

const EVERY = 2 * SECOND;
/** One that matches nothing by then is for a message that another system sent. */
const PATIENCE = 10 * MINUTE;

export function holdReceipt(msgid: string, status: string, now: number): Write[] {
  const failure = status.includes('user block') ? 'recipient' : 'undelivered';
  const fault = status === 'success' ? null : failure;
  return [
    remove('wechatReceipts', { id: msgid }),
    insert('wechatReceipts', { id: msgid, fault, at: now, runAt: now }),
    emit('wechat.receipt', { msgid }),
  ];
}

/**
 * A receipt names only WeChat's message id, and can arrive before the send's answer gives us that
 * id.
 */
export function receiptMatcher(services: Services): Worker {
  const { db, commit } = services;

  async function match(receipt: Row<'wechatReceipts'>, now: number): Promise<void> {
    const { id } = receipt;
    const alert = await db
      .selectFrom('alerts')
      .selectAll()
      .where('gatewayId', '=', id)
      .executeTakeFirst();
    if (!alert && now - receipt.at < PATIENCE) return;
    const writes = alert ? await receiptWrites(services, alert, receipt) : [];
    await commit([...writes, remove('wechatReceipts', { id })]);
  }

  return {
    name: 'wechat receipts',
    everyMs: EVERY,
    wakeOn: ['wechat.receipt'],
    run: (now) =>
      drainRows(
        (limit) => leaseDue(db, 'wechatReceipts', { now, forMs: EVERY, limit }),
        (receipt) => match(receipt, now),
      ),
  };
}

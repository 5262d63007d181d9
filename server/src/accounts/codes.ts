import { randomBytes } from 'node:crypto';

import {
  canonicalInviteCode,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME,
  spellInviteCode,
} from '@safety/domain/accounts/invite-code';
import { badInviteCode } from '@safety/domain/accounts/refusals';
import type { Language } from '@safety/domain/common/language';
import { toIso } from '@safety/domain/common/time';
import { statusOf } from '@safety/domain/organisations/directory';

import type { Row } from '../platform/db/tables';
import { insert, type Outcome, remove, update, type Write } from '../platform/db/writes';
import type { Keyring } from '../platform/keyring';
import type { Platform } from '../platform/services';
import { type MembershipRow, membershipsOf, ownEvent } from './memberships';
import { throttle } from './throttle';

export interface IssuedCode {
  inviteCode: string;
  expiresAt: string;
}

type CodeRow = Row<'inviteCodes'>;
type Holder = Pick<CodeRow, 'orgId' | 'userId'>;

function hashOf(keys: Keyring, code: string): string {
  return keys.digest('invite-code', canonicalInviteCode(code));
}

/** A code is shown once: only its keyed hash is stored. */
export function firstCode(
  keys: Keyring,
  { orgId, userId }: Holder,
  now: number,
  purpose: CodeRow['purpose'] = 'join',
): Outcome<IssuedCode> {
  const inviteCode = spellInviteCode(randomBytes(INVITE_CODE_LENGTH));
  const expiresAt = now + INVITE_LIFETIME;
  const row = { hash: hashOf(keys, inviteCode), orgId, userId, purpose, expiresAt, usedAt: null };
  return {
    writes: [insert('inviteCodes', row)],
    answer: { inviteCode, expiresAt: toIso(expiresAt) },
  };
}

export function voidCodes({ orgId, userId }: Holder): Write {
  return remove('inviteCodes', { orgId, userId });
}

export function voidResetCodes(userId: string): Write {
  return remove('inviteCodes', { userId, purpose: 'reset' });
}

/** Voids the holder's earlier codes for that organisation. */
export function replacementCode(
  keys: Keyring,
  holder: Holder,
  now: number,
  purpose: CodeRow['purpose'],
): Outcome<IssuedCode> {
  const { writes, answer } = firstCode(keys, holder, now, purpose);
  return { writes: [voidCodes(holder), ...writes], answer };
}

export interface Redemption {
  purpose: CodeRow['purpose'];
  membership: MembershipRow;
  /** Spends the code and, for an invitation, lets the membership take effect. */
  writes: Write[];
}

export async function redeemCode(
  platform: Platform,
  typed: { code: string; address: string; language: Language },
  now: number,
): Promise<Redemption> {
  const { db, keys } = platform;
  const guesses = throttle(platform, 'code', typed.address, now);
  await guesses.check();
  const hash = hashOf(keys, typed.code);
  const code = await db
    .selectFrom('inviteCodes')
    .selectAll()
    .where('hash', '=', hash)
    .executeTakeFirst();
  const membership =
    code && (await membershipsOf(db, code.userId)).find(({ orgId }) => orgId === code.orgId);
  const usable = code?.usedAt === null && code.expiresAt > now;
  if (!usable || !membership || statusOf(membership, now) === 'deactivated') {
    await guesses.count();
    throw badInviteCode();
  }

  const { orgId, userId, purpose } = code;
  const spend = update('inviteCodes', { hash, usedAt: null }, { usedAt: now });
  if (purpose === 'reset') return { purpose, membership, writes: [spend] };
  const writes = [
    spend,
    update('memberships', { orgId, userId }, { joinedAt: now, language: typed.language }),
    // Voids earlier reset codes, so that an admin who issued one gains no access to the new
    // organisation.
    voidResetCodes(userId),
    ownEvent(membership, 'join', now),
  ];
  return { purpose, membership, writes };
}

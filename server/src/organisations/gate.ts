import { can } from '@safety/domain/accounts/access';
import { notAMember, notSignedIn, organisationNeeded } from '@safety/domain/accounts/refusals';
import { forbidden } from '@safety/domain/common/refusal';
import { actorOf, type Directory, statusOf } from '@safety/domain/organisations/directory';
import { type CompiledQuery, sql } from 'kysely';

import type { MembershipRow } from '../accounts/memberships';
import { sessionIdOf } from '../accounts/sessions';
import { coalesce } from '../platform/coalesce';
import { SAME_PLAN } from '../platform/db/dialect';
import type { Database } from '../platform/db/tables';
import { type Account, bearerToken, type Caller, type Gate } from '../platform/http/caller';
import type { Services } from './directories';

/** The account as a member of that organisation, if its membership is in force. */
export function callerIn(directory: Directory, account: Account, now: number): Caller {
  const member = directory.members.get(account.userId);
  if (!member || statusOf(member, now) !== 'active') throw notAMember();
  return {
    ...account,
    ...actorOf(directory, member),
    orgId: directory.organisation.id,
    name: member.name,
    agencyName: member.agencyName,
    directory,
    now,
  };
}

type SessionRow = Pick<MembershipRow, 'userId' | 'joinedAt' | 'deactivatedAt' | 'endsAt'> & {
  id: string;
  operator: 1 | null;
  orgId: string | null;
  revision: number | null;
};

/** A row for each membership of each session that has not ended. Its parameters are their ids. */
function liveSessions(db: Database, count: number): CompiledQuery<SessionRow> {
  return db
    .selectFrom('sessions as s')
    .innerJoin('users as u', 'u.id', 's.userId')
    .leftJoin('memberships as m', 'm.userId', 's.userId')
    .leftJoin('organisations as o', 'o.id', 'm.orgId')
    .select(['s.id', 's.userId', 'u.operator', 'm.orgId', 'o.revision'])
    .select(['m.joinedAt', 'm.deactivatedAt', 'm.endsAt'])
    .where('s.id', 'in', Array<string>(count).fill(''))
    .where('s.endedAt', 'is', null)
    .modifyEnd(sql.raw(SAME_PLAN))
    .compile();
}

/** Reads the session on every request, so signing out or losing access takes effect at once. */
export function createGate({ db, keys, directoryOf }: Services): Gate {
  const byCount: CompiledQuery<SessionRow>[] = [];
  const readSessions = coalesce(async (parameters: string[]) => {
    const query = (byCount[parameters.length] ??= liveSessions(db, parameters.length));
    return (await db.executeQuery<SessionRow>({ ...query, parameters })).rows;
  });
  return async (access, request, now) => {
    if (access === 'public') return null;
    const sessionId = sessionIdOf(keys, bearerToken(request), now);
    const rows = (await readSessions(sessionId)).filter(({ id }) => id === sessionId);
    const [session] = rows;
    if (!session) throw notSignedIn();

    const isOperator =
      session.operator === 1 && rows.some((row) => statusOf(row, now) === 'active');
    const account = { userId: session.userId, sessionId, isOperator };
    if (access === 'operator' && !account.isOperator) throw forbidden();
    if (access === 'operator' || access === 'account') return account;

    const named = request.headers['x-org-id'];
    const [chosen, another] = rows.filter(
      (row) => statusOf(row, now) === 'active' && (!named || row.orgId === named),
    );
    if (another) throw organisationNeeded();
    if (!chosen?.orgId) throw notAMember();
    const directory = await directoryOf(chosen.orgId, chosen.revision ?? undefined);
    const caller = callerIn(directory, account, now);
    if (!can(caller, access)) throw forbidden();
    return caller;
  };
}

import { raiseRevision, type Write } from '../platform/db/writes';
import { type Audience, type AuditedName, emit, eventsOf, on } from '../platform/events';

/** These leave the membership as it is. Any other event about a person counts as changing it. */
const ACCOUNT_ONLY: AuditedName<'user'>[] = [
  'user.sign_in',
  'user.sign_out',
  'user.end_sign_ins',
  'user.force_sign_out',
  'user.change_password',
  'user.issue_reset',
  'user.reset_password',
  'user.authenticator_on',
  'user.authenticator_off',
];

export const MEMBER_CHANGES = eventsOf('user').filter((name) => !ACCOUNT_ONLY.includes(name));
const STRUCTURE_CHANGES = eventsOf(
  'organisation',
  'department',
  'area',
  'job_type',
  'chain',
  'routing',
  'stand_in',
  'crew',
  'roster',
);

function directoryChanged(orgId: string, audiences: Audience[]): Write[] {
  return [raiseRevision(orgId), emit('apps.refresh', { orgId, topic: 'everything', audiences })];
}

export const directoryListeners = [
  on(MEMBER_CHANGES, ({ author, entityId }) =>
    directoryChanged(author.orgId, ['can:people.read', `user:${entityId}`]),
  ),
  on(['group_chat.create', 'group_chat.update', 'group_chat.remove'], ({ author }) =>
    directoryChanged(author.orgId, ['can:organisation.manage']),
  ),
  on(STRUCTURE_CHANGES, ({ author }) => directoryChanged(author.orgId, ['can:member'])),
];

import { inboxApi, type Notice } from '@safety/domain/alerts/inbox-api';

import { call } from '@/api/client';
import { i18n } from '@/lib/i18n';
import { notifier } from '@/lib/notifications/notifier';
import { log } from '@/lib/runtime/logging';
import { readJson, writeJson } from '@/lib/storage';
import { useSession } from '@/stores/session';

const MOST_REMEMBERED = 300;
const MOST_SHOWN_AT_ONCE = 4;

interface Shown {
  /** The list is reset when the sign-in changes. */
  signInId: string | null;
  ids: string[];
  /** Notices whose delivery has not yet been reported to the server. */
  unconfirmed: string[];
}

const KEY = 'shown-notices';

function shownSoFar(): Shown {
  const { signInId } = useSession.getState();
  const shown = readJson<Shown>(KEY);
  return shown?.signInId === signInId ? shown : { signInId, ids: [], unconfirmed: [] };
}

async function show(
  { userId, title, body, id, orgId, path, urgent }: Notice,
  quiet: boolean,
): Promise<void> {
  await notifier
    .send(userId, 'push', title, body, { id, orgId, path, urgent, quiet })
    .catch(() => log.warn('A notification could not be shown'));
}

/** The newest, major hazards first. A long backlog ends in one line that leads to the inbox. */
function digest(fresh: Notice[]): Notice[] {
  const ranked = [...fresh].sort((a, b) => Number(b.urgent) - Number(a.urgent));
  const [next, ...others] = ranked.slice(MOST_SHOWN_AT_ONCE - 1);
  if (!next || others.length === 0) return ranked;
  const title = i18n.t('inbox:more.title', { more: others.length + 1 });
  const rest = { ...next, title, body: i18n.t('inbox:more.body'), path: '/inbox' };
  return [...ranked.slice(0, MOST_SHOWN_AT_ONCE - 1), rest];
}

/** Shows each notice once on this device, and tells the server that it arrived. Newest first. */
export async function present(notices: Notice[], quiet = false): Promise<void> {
  const own = notices.filter(({ userId }) => userId === useSession.getState().me?.id);
  const before = shownSoFar();
  const fresh = own.filter(({ id }) => !before.ids.includes(id));
  const ids = own
    .map(({ id }) => id)
    .filter((id) => !before.ids.includes(id) || before.unconfirmed.includes(id));
  if (ids.length === 0) return;
  const latest = (...lists: string[][]): string[] =>
    [...new Set(lists.flat())].slice(0, MOST_REMEMBERED);
  writeJson(KEY, {
    ...before,
    ids: latest(ids, before.ids),
    unconfirmed: latest(ids, before.unconfirmed),
  } satisfies Shown);

  // The last one shown lies on top.
  for (const notice of digest(fresh).reverse()) await show(notice, quiet);
  await call(inboxApi.delivered, { body: { ids } });
  const after = shownSoFar();
  writeJson(KEY, { ...after, unconfirmed: after.unconfirmed.filter((id) => !ids.includes(id)) });
}

export async function catchUp(
  options: { quiet?: boolean; signal?: AbortSignal } = {},
): Promise<void> {
  const { items } = await call(inboxApi.pending, { signal: options.signal });
  await present(items, options.quiet);
}

import { setByEnvironment } from '@safety/domain/alerts/channel-refusals';
import type { StoredChannel } from '@safety/domain/alerts/channel-settings-api';
import { invalidInput } from '@safety/domain/common/refusal';
import { REQUIRED } from '@safety/domain/common/validation';
import { checkVersion } from '@safety/domain/common/version';

import { insert, type Outcome, update } from '../../platform/db/writes';
import { sharedAddress } from '../../platform/http/shared-address';
import type { Platform } from '../../platform/services';
import { type ChannelSetup, missingSecrets } from './channel';

const PURPOSE = 'channel-settings';

export interface SettingsStore<Settings> {
  overrides: Partial<Settings>;
  /** The settings in use, read afresh so that a save reaches every process. Unchanged ones are the same object. */
  current(): Promise<Settings | null>;
  view(): Promise<StoredChannel & { settings: Settings | null }>;
  /** A form's values as they would apply: with the stored secrets and the environment's options. */
  applied<Draft extends Partial<Settings>>(draft: Draft): Promise<Draft>;
  /** With null, disconnects the channel. */
  save(draft: Settings | null, versionRead?: number): Promise<Outcome<{ version: number }>>;
}

/** Settings saved on screen are one encrypted row a channel. The environment wins over it. */
export function settingsStore<Settings extends object>(
  platform: Platform,
  setup: ChannelSetup<Settings>,
): SettingsStore<Settings> {
  const { db, keys } = platform;
  const { channel: id, secrets } = setup;
  const { settings: fixed, overrides, overriddenBy } = setup.readEnvironment(platform.env);
  let last: { sealed: string | null; settings: Settings | null } = { sealed: null, settings: null };

  async function readRow(): Promise<{ sealed: string | null; version: number }> {
    const row = await db
      .selectFrom('channelSettings')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    return row ?? { sealed: null, version: 0 };
  }

  function open(sealed: string | null): Settings | null {
    return sealed ? setup.schema.parse(JSON.parse(keys.unseal(PURPOSE, sealed))) : null;
  }

  function withSecrets<Draft extends Partial<Settings>>(
    draft: Draft,
    stored: Settings | null,
  ): Draft {
    if (fixed) throw setByEnvironment();
    const recipient = setup.recipientOf({ ...stored, ...draft } as unknown as Settings);
    // Otherwise a changed address would be a way to read a secret back.
    const kept = stored && setup.recipientOf(stored) === recipient ? stored : null;
    const asked = secrets.filter((field) => field in draft);
    const filled = {
      ...draft,
      ...Object.fromEntries(asked.map((field) => [field, draft[field] || kept?.[field] || ''])),
    };
    const missing = missingSecrets(setup, filled as unknown as Settings).find(
      (field) => field in draft,
    );
    if (missing) throw invalidInput(REQUIRED, missing);
    return filled;
  }

  return {
    overrides,
    async current() {
      if (fixed) return fixed;
      const { sealed } = await readRow();
      if (sealed !== last.sealed) {
        const stored = open(sealed);
        last = { sealed, settings: stored && { ...stored, ...overrides } };
      }
      return last.settings;
    },
    async view() {
      const { sealed, version } = await readRow();
      const stored = fixed ? null : open(sealed);
      const blanks = Object.fromEntries(secrets.map((field) => [field, '']));
      const saved = stored ? 'screen' : 'none';
      return {
        source: fixed ? 'environment' : saved,
        settings: stored && { ...stored, ...blanks },
        overriddenBy,
        address: sharedAddress(platform),
        version,
      };
    },
    async applied(draft) {
      const { sealed } = await readRow();
      return { ...withSecrets(draft, open(sealed)), ...overrides };
    },
    async save(draft, versionRead) {
      const row = await readRow();
      checkVersion(versionRead, row.version);
      const settings = draft && withSecrets(draft, open(row.sealed));
      const next = {
        sealed: settings && keys.seal(PURPOSE, JSON.stringify(settings)),
        version: row.version + 1,
      };
      const write =
        row.version === 0
          ? insert('channelSettings', { id, ...next })
          : update('channelSettings', { id, version: row.version }, next);
      return { writes: [write], answer: { version: next.version } };
    },
  };
}

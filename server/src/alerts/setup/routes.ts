import { notConnected, templatesFailed } from '@safety/domain/alerts/channel-refusals';
import type { WechatSettings } from '@safety/domain/alerts/channel-settings';
import { smsSettingsApi, wechatSettingsApi } from '@safety/domain/alerts/channel-settings-api';
import type { GatewayChannel } from '@safety/domain/alerts/delivery';
import { invalidInput } from '@safety/domain/common/refusal';
import { statusOf } from '@safety/domain/organisations/directory';

import { accountById, readContacts } from '../../accounts/logins';
import { membershipsOf } from '../../accounts/memberships';
import type { Outcome, Write } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import type { Account } from '../../platform/http/caller';
import { decide, respond, type Route } from '../../platform/http/routes';
import type { Platform } from '../../platform/services';
import type { Connections } from '../connections';
import { atMostHourly } from '../throttle';
import { listTemplates } from '../wechat/account';
import { wechatClient } from '../wechat/client';
import type { SettingsStore } from './store';
import { answerRecorder, failureOf, mappingFault, testSms, testWechat } from './trials';

const TESTS_AN_HOUR = 60;

interface Acting {
  caller: Account;
  now: number;
}

export function setupRoutes(platform: Platform, { sms, wechat }: Connections): Route[] {
  const { db, clock, commit } = platform;

  /** Names the channel and nothing of its settings. */
  async function events(
    { caller, now }: Acting,
    action: 'connect' | 'disconnect' | 'test',
    channel: GatewayChannel,
  ): Promise<Write[]> {
    return (await membershipsOf(db, caller.userId))
      .filter((membership) => statusOf(membership, now) === 'active')
      .map((membership) =>
        emit(`alert.${action}`, {
          author: { ...membership, now },
          entityId: channel,
          subject: membership.name,
          detail: { channel },
        }),
      );
  }

  async function audited<Answer>(
    call: Acting,
    action: 'connect' | 'disconnect',
    channel: GatewayChannel,
    saving: Promise<Outcome<Answer>>,
  ): Promise<Outcome<Answer>> {
    const { writes, answer } = await saving;
    return { writes: [...writes, ...(await events(call, action, channel))], answer };
  }

  /** Counts and audits a test, and gives the settings to try. */
  async function startTest<Settings extends object>(
    call: Acting,
    channel: GatewayChannel,
    store: SettingsStore<Settings>,
    draft: Settings | undefined,
  ): Promise<Settings> {
    const settings = await (draft ? store.applied(draft) : store.current());
    if (!settings) throw notConnected(channel);
    const writes = await events(call, 'test', channel);
    await commit(atMostHourly(TESTS_AN_HOUR, 'setup-test', call.now, { writes, answer: null }));
    return settings;
  }

  /** An account that cannot be asked does not stop a save: its allow list may be the next step. */
  async function checkMapping(settings: WechatSettings): Promise<void> {
    const templates = listTemplates(wechatClient(settings, clock));
    if (await failureOf(templates)) return;
    const fault = mappingFault(settings, await templates);
    if (fault) throw invalidInput(fault, 'templateId');
  }

  return [
    respond(smsSettingsApi.get, async () => {
      const { signature, link, language } = sms.settings.overrides;
      return { ...(await sms.settings.view()), fixedWording: { signature, link, language } };
    }),

    decide(smsSettingsApi.save, ({ body: { version, ...settings }, ...call }) =>
      audited(call, 'connect', 'sms', sms.settings.save(settings, version)),
    ),

    decide(smsSettingsApi.remove, async (call) => ({
      ...(await audited(call, 'disconnect', 'sms', sms.settings.save(null))),
      answer: {},
    })),

    respond(smsSettingsApi.test, async ({ body, language, ...call }) => {
      const phone = readContacts({ phone: body.phone }).phone ?? '';
      const settings = await startTest(call, 'sms', sms.settings, body.settings);
      return { steps: await testSms(platform, settings, phone, language) };
    }),

    respond(wechatSettingsApi.get, () => wechat.settings.view()),

    decide(wechatSettingsApi.save, async ({ body: { version, ...settings }, ...call }) => {
      await checkMapping(await wechat.settings.applied(settings));
      return audited(call, 'connect', 'wechat', wechat.settings.save(settings, version));
    }),

    decide(wechatSettingsApi.remove, async (call) => ({
      ...(await audited(call, 'disconnect', 'wechat', wechat.settings.save(null))),
      answer: {},
    })),

    respond(wechatSettingsApi.test, async ({ body, language, ...call }) => {
      const settings = await startTest(call, 'wechat', wechat.settings, body.settings);
      const { wechatOpenid } = await accountById(db, call.caller.userId);
      return { steps: await testWechat(platform, settings, wechatOpenid, language) };
    }),

    respond(wechatSettingsApi.templates, async ({ body }) => {
      const credentials = await wechat.settings.applied(body);
      const answers = answerRecorder([credentials.appSecret]);
      const templates = listTemplates(wechatClient(credentials, clock, answers.onAnswer));
      const failure = await failureOf(templates);
      if (failure) throw templatesFailed(answers.take() || failure.code);
      return { items: await templates };
    }),
  ];
}

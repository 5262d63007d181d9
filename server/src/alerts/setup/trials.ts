import { randomUUID } from 'node:crypto';

import type { SmsSettings, WechatSettings } from '@safety/domain/alerts/channel-settings';
import type { TestStep, WechatTemplate } from '@safety/domain/alerts/channel-settings-api';
import { FAULT_NAMES } from '@safety/domain/alerts/delivery';
import type { Bilingual, Language } from '@safety/domain/common/language';
import { formatInZone } from '@safety/domain/common/time';

import { sharedAddress } from '../../platform/http/shared-address';
import type { Platform } from '../../platform/services';
import { type Envelope, type OnAnswer, SendFailure, TEST_SUMMARY } from '../gateway';
import { smsFor, smsGateway } from '../sms/gateways';
import { listTemplates, officialAccount } from '../wechat/account';

const LONGEST_DETAIL = 1000;
const MASK = '***';

const TEST_HEADLINE: Bilingual = { zh: '测试消息', en: 'Test message' };
const NOT_LINKED: Bilingual = {
  zh: '请先保存，在“设置”中绑定您的微信，然后再测试一次。',
  en: 'Save, link your WeChat in Settings, and test again.',
};

function testEnvelope(platform: Platform, address: string, language: Language): Envelope {
  const params = {
    level: '',
    number: '',
    place: '',
    headline: TEST_HEADLINE[language],
    summary: TEST_SUMMARY[language],
    time: formatInZone(platform.clock(), 'Asia/Shanghai'),
    link: sharedAddress(platform) ?? '',
  };
  return { id: randomUUID(), address, event: 'test', urgent: true, language, params };
}

/** A far end may quote the request, in which a secret was escaped. */
function masked(answer: string, secrets: string[]): string {
  const spellings = secrets.filter(Boolean).flatMap((secret) => {
    const inJson = JSON.stringify(secret).slice(1, -1);
    const inForm = new URLSearchParams({ '': secret }).toString().slice(1);
    return [
      secret,
      encodeURIComponent(secret.toWellFormed()),
      inForm,
      inJson,
      inJson.replaceAll('/', '\\/'),
    ];
  });
  return spellings
    .reduce((text, spelling) => text.replaceAll(spelling, MASK), answer)
    .replace(/(access_token"?\s*[:=]\s*"?)[^"&\s]+/g, `$1${MASK}`)
    .slice(0, LONGEST_DETAIL);
}

/** Keeps the far end's latest answer, to show beside a step. */
export function answerRecorder(secrets: string[]): { onAnswer: OnAnswer; take(): string } {
  let latest = '';
  return {
    onAnswer: ({ status, body }) =>
      void (latest = `HTTP ${status}\n${masked(body, secrets)}`.trim()),
    take() {
      const answer = latest;
      latest = '';
      return answer;
    },
  };
}

/** Null if the work succeeded. Any other error is a fault of ours, and is thrown. */
export function failureOf(work: Promise<unknown>): Promise<SendFailure | null> {
  return work.then(
    () => null,
    (error: unknown) => {
      if (error instanceof SendFailure) return error;
      throw error;
    },
  );
}

function describe({ fault, code }: SendFailure, language: Language): string {
  // The name of a set-up fault says to tell the operator, who is the one reading.
  return fault === 'setup' ? code : `${FAULT_NAMES[fault][language]} · ${code}`;
}

export async function testSms(
  platform: Platform,
  settings: SmsSettings,
  phone: string,
  language: Language,
): Promise<TestStep[]> {
  const answers = answerRecorder([settings.secret]);
  const envelope = testEnvelope(platform, phone, language);
  const gateway = smsGateway(platform, settings, answers.onAnswer);
  const failure = await failureOf(gateway.send('', 'sms', '', '', envelope));
  const answer = answers.take();
  const fault = failure ? describe(failure, language) : '';
  const verdict = failure ? 'failed' : 'passed';
  return [
    { step: 'text', outcome: 'passed', detail: smsFor(platform, settings, envelope).text },
    { step: 'answer', outcome: answer ? 'passed' : 'failed', detail: answer || fault },
    { step: 'verdict', outcome: answer ? verdict : 'skipped', detail: answer && fault },
  ];
}

/** What is wrong with the mapping, given the account's templates. Null if nothing is. */
export function mappingFault(
  { templateId, fields }: WechatSettings,
  templates: WechatTemplate[],
): Bilingual | null {
  const template = templates.find(({ id }) => id === templateId);
  if (!template) return { zh: '该公众号没有这个模板。', en: 'The account has no such template.' };
  const unfilled = template.keys
    .map(({ key }) => key)
    .filter((key) => !fields.some((field) => field.key === key))
    .join(', ');
  return unfilled
    ? { zh: `这些字段还没有内容：${unfilled}`, en: `These keys have no value: ${unfilled}` }
    : null;
}

export async function testWechat(
  platform: Platform,
  settings: WechatSettings,
  openid: string | null,
  language: Language,
): Promise<TestStep[]> {
  const answers = answerRecorder([settings.appSecret]);
  const account = officialAccount(settings, platform.clock, answers.onAnswer);

  async function attempt(step: TestStep['step'], work: Promise<unknown>): Promise<TestStep> {
    const failure = await failureOf(work);
    const detail = [failure && describe(failure, language), answers.take()]
      .filter(Boolean)
      .join('\n');
    return { step, outcome: failure ? 'failed' : 'passed', detail };
  }

  async function checkMapping(): Promise<TestStep> {
    const templates = listTemplates(account.client);
    const listing = await attempt('mapping', templates);
    if (listing.outcome === 'failed') return listing;
    const fault = mappingFault(settings, await templates);
    const keys = settings.fields.map(({ key }) => key).join(', ');
    return {
      step: 'mapping',
      outcome: fault ? 'failed' : 'passed',
      detail: fault?.[language] ?? keys,
    };
  }

  const token = await attempt('token', account.client.token());
  if (token.outcome === 'failed') return [token];
  const mapping = await checkMapping();
  if (mapping.outcome === 'failed') return [token, mapping];
  const message: TestStep = openid
    ? await attempt(
        'message',
        account.send('', 'wechat', '', '', testEnvelope(platform, openid, language)),
      )
    : { step: 'message', outcome: 'skipped', detail: NOT_LINKED[language] };
  return [token, mapping, message];
}

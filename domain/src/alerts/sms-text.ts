import { type Bilingual, type Language, LANGUAGES } from '../common/language';
import { clipped, oneLine, startOf } from './clipped';

export const SMS_VARIABLES = ['headline', 'level', 'number', 'place', 'summary', 'more'] as const;
type SmsVariables = Record<(typeof SMS_VARIABLES)[number], string>;

export const SMS_LINKS = ['none', 'fixed', 'full'] as const;
/** `own` is each recipient's language, which takes two registered templates. */
export const SMS_LANGUAGES = [...LANGUAGES, 'own'] as const;

/** The settings that decide a text's fixed words. */
export interface SmsWording {
  signature: string;
  link: (typeof SMS_LINKS)[number];
  language: (typeof SMS_LANGUAGES)[number];
}

const LONGEST_VALUE = 35;

// Mainland gateways refuse a template with two variables side by side.
const TEMPLATE: Bilingual = {
  zh: '安全提醒：{headline}。级别：{level}，编号：{number}，地点：{place}，内容：{summary}，补充：{more}。请在应用中查看。',
  en: 'Safety alert: {headline}. Level: {level}, number: {number}, place: {place}, about: {summary}, more: {more}. Please open the app.',
};
const NOTHING: Bilingual = { zh: '无', en: 'none' };

function withoutAddresses(text: string): string {
  return (
    text
      .replace(/([a-z]{2,10}:\/\/|\bwww\.)[!-~]*/gi, ' ')
      // A bare domain may be two sentences run together, so only its dots go.
      .replace(/\.(?=\p{L}{2})/gu, ' ')
      .replace(/([a-z\d])。(?=[a-z]{2})/giu, '$1 ')
      .replace(/\d+([.。]\d+){3,}/g, (address) => address.replace(/[.。]/g, ' '))
  );
}

/** Whatever was typed, without what a mainland gateway refuses. */
function cleaned(typed: string, language: Language): string {
  const plain = typed
    // Keeps numbers apart, or 10³ would become 103 and ①2 would become 12.
    .replace(/\p{Nd}(?=[⁻⁰¹²³⁴-⁹])/gu, '$&^')
    .replace(/\p{Nd}(?=\p{No})|\p{No}(?=\p{Nd})|[①-⑳](?=[①-⑳])/gu, '$& ')
    // Spells out the likes of ① and m², but keeps Chinese punctuation.
    .replace(/[^，：；！？…]+/g, (part) => part.normalize('NFKC'))
    .replace(/\p{Cf}|\p{Variation_Selector}|\p{Me}|\p{Emoji_Modifier}|\p{RI}/gu, '')
    .replace(/(\d)#/g, language === 'zh' ? '$1号' : '$1')
    .replace(/#(\d+)/g, language === 'zh' ? '$1号' : '$1')
    .replace(/[\p{Ps}\p{Pe}\p{C}\p{Extended_Pictographic}#$"\\]/gu, ' ');
  return oneLine(withoutAddresses(plain));
}

/** A summary runs on into `more`, since an alarm's state and device come after its readings. */
function variablesOf(facts: Omit<SmsVariables, 'more'>, language: Language): SmsVariables {
  const fit = (text: string): string =>
    clipped(cleaned(text, language), LONGEST_VALUE) || NOTHING[language];
  const whole = cleaned(facts.summary, language);
  const summary = startOf(whole, LONGEST_VALUE);
  return {
    headline: fit(facts.headline),
    level: fit(facts.level),
    number: fit(facts.number),
    place: fit(facts.place),
    summary: fit(summary.replace(/[,，]\s*$/, '')),
    more: fit(whole.slice(summary.length).replace(/^[,，]/, '')),
  };
}

function templateIn(
  language: Language,
  { signature, link }: SmsWording,
  address: string | null,
): string {
  const name = signature.replace(/[【】]/g, '');
  const ending = address && { none: '', fixed: ` ${address}`, full: ' {link}' }[link];
  return `${name && `【${name}】`}${TEMPLATE[language]}${ending ?? ''}`;
}

/** What the operator registers with the gateway. `address` is the server's, if phones can reach it. */
export function smsTemplates(wording: SmsWording, address: string | null): string[] {
  const languages = wording.language === 'own' ? LANGUAGES : [wording.language];
  return languages.map((language) => templateIn(language, wording, address));
}

export function composeSms(
  wording: SmsWording,
  params: Omit<SmsVariables, 'more'> & { link: string },
  recipientLanguage: Language,
  address: string | null,
): { text: string; variables: SmsVariables } {
  const language = wording.language === 'own' ? recipientLanguage : wording.language;
  const variables = variablesOf(params, recipientLanguage);
  const values: Record<string, string> = { ...variables, link: params.link };
  const text = templateIn(language, wording, address).replace(
    /\{(\w+)\}/g,
    (typed, name: string) => values[name] ?? typed,
  );
  return { text, variables };
}

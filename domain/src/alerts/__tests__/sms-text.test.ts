import { expect, test } from 'vitest';

import { composeSms, smsTemplates } from '../sms-text';

const ADDRESS = 'https://safety.example.com';
const wording = { signature: '江畔', link: 'none', language: 'zh' };
const params = {
  headline: '新隐患',
  level: '',
  number: 'H-2027-0001',
  place: '车间',
  summary: '漏油',
  link: `${ADDRESS}/hazards/1`,
};

test.each([
  ['【急】[A]区{place}', '急 A 区 place'],
  ['见https://evil.example/a?b=1，速看', '见 ，速看'],
  ['去 t.cn/abc 或 evil。com', '去 t cn/abc 或 evil com'],
  ['ｗｗｗ．evil．com', '无'],
  ['evil\u200b.\u200bcom', 'evil com'],
  ['10.0.0.1 压力1.5MPa', '10 0 0 1 压力1.5MPa'],
  ['①2#炉 5m²\n积水🔥', '1 2号炉 5m2 积水'],
  ['10³ppm 1½寸 ①②', '10^3ppm 1 1⁄2寸 1 2'],
  ['1️⃣🇨🇳👍🏽 10。0。0。1', '1 10 0 0 1'],
  ['[]', '无'],
  ['长'.repeat(50), '长'.repeat(35)],
  [`${'长'.repeat(34)}𠀀𠀀`, '长'.repeat(34)],
])('%j is sent as %j', (summary, fitted) => {
  expect(composeSms(wording, { ...params, summary }, 'zh', ADDRESS).variables.summary).toBe(fitted);
});

test.each([
  ['none', '查看。'],
  ['fixed', ` ${ADDRESS}`],
  ['full', ` ${params.link}`],
])('with the link %s, a text is the registered template filled in', (link, ending) => {
  const [template] = smsTemplates({ ...wording, link }, ADDRESS);
  const { text, variables } = composeSms({ ...wording, link }, params, 'en', ADDRESS);
  const values = { ...variables, link: params.link };
  expect(text).toBe(template.replace(/\{(\w+)\}/g, (_, name) => values[name]));
  expect(text.endsWith(ending)).toBe(true);
  expect(template).not.toMatch(/\}\P{L}*\{|[[\]]/u);
});

test.each([
  [
    '可燃气体 最高 950 %LEL（03-10 09:02），首次 300，最新 950（二号探头）',
    '300，最新 950 二号探头',
  ],
  [`${'长'.repeat(67)}950 %LEL`, `${'长'.repeat(32)}…`],
])('the rest of %j goes in a second value, and no reading is cut in two', (summary, more) => {
  expect(composeSms(wording, { ...params, summary }, 'zh', null).variables.more).toBe(more);
});

test("each person's own language takes two templates", () => {
  const own = { ...wording, language: 'own' };
  expect(smsTemplates(own, null)).toHaveLength(2);
  expect(composeSms(own, params, 'en', null).text).toContain('Level: none');
});

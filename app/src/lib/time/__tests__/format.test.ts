import { formatAgo, formatInstant } from '../format';

const now = Date.parse('2027-03-01T17:00:00Z');

test("an instant shows the organisation's clock", () => {
  expect(formatInstant('2027-03-01T17:00:00Z', 'Asia/Shanghai')).toBe('2027-03-02 01:00');
});

test.each([
  ['2027-03-01T17:00:30Z', 'just now', '刚刚'],
  ['2027-03-01T16:01:00Z', '59 min ago', '59 分钟前'],
  ['2027-03-01T13:30:00Z', '3 h ago', '3 小时前'],
  ['2027-02-27T10:00:00Z', '2 d ago', '2 天前'],
  ['2027-01-01T17:00:00Z', '2027-01-02', '2027-01-02'],
])('%s reads "%s"', (at, en, zh) => {
  expect(formatAgo(at, now, 'Asia/Shanghai', 'en')).toBe(en);
  expect(formatAgo(at, now, 'Asia/Shanghai', 'zh')).toBe(zh);
});

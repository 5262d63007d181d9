import { expect, test } from 'vitest';

import { askedBy } from '../blanks';

test.each([
  ['水温 ____℃（不高于60）', { text: '水温', unit: '℃', max: 60 }],
  ['压力：＿＿ MPa (0.6-0.8MPa)', { text: '压力', unit: 'MPa', min: 0.6, max: 0.8 }],
  ['冷库 ___℃（-22℃～-18℃）', { text: '冷库', unit: '℃', min: -22, max: -18 }],
  ['电压____V（380±5%）', { text: '电压', unit: 'V', min: 361, max: 399 }],
  ['湿度____%（60±10%）', { text: '湿度', unit: '%', min: 50, max: 70 }],
  ['氧含量____% ≥19.5', { text: '氧含量', unit: '%', min: 19.5 }],
  ['液位（  ）m，2以下', { text: '液位', unit: 'm', max: 2 }],
  ['pH ____ (6 to 9)', { text: 'pH', unit: '', min: 6, max: 9 }],
  ['电流____A', { text: '电流', unit: 'A' }],
  ['压力____kPa（不高于0.8MPa）', { text: '压力', unit: 'kPa', standard: '不高于0.8MPa' }],
])('%s is a number', (line, expected) => {
  expect(askedBy(line)).toEqual({ kind: 'number', standard: '', ...expected });
});

test.each([
  ['门窗完好（含纱窗）', 'verdict'],
  ['当班班长：____', 'text'],
  ['A相____A B相____A', 'text'],
  ['已通知____到现场处理完毕', 'text'],
  ['有效期至____年__月__日', 'date'],
])('%s is a %s', (line, kind) => {
  expect(askedBy(line).kind).toBe(kind);
});

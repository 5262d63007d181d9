import { expect, test } from 'vitest';

import { checkPointsAsText, checkPointsFrom } from '../lines';

const read = (lines) => checkPointsFrom(lines.join('\r\n'));

test('lines that count upwards lose their numbering, bullets and blank lines', () => {
  const lines = [
    '1. A',
    '2、A',
    '（3）A',
    '(四) A',
    '五、A',
    '⑥A',
    '9\tA',
    '十一、A',
    '• A',
    '- A',
  ];
  expect(read([...lines, ' ', '12.'])).toEqual(lines.map(() => 'A'));
  expect(read(['a) A', 'b) B', '1. C', '2. D'])).toEqual(['A', 'B', 'C', 'D']);
});

test.each([
  [['1、2号空压机压力表正常']],
  [['地面干燥', '1、2号空压机压力表正常', '3、4号空压机无异响']],
  [['1、2号变压器无异响', '一、二段母线电压正常']],
  [['通道畅通', '3) 和 4) 号阀关闭']],
  [['1.5 m clear', '2 号配电箱已上锁', '-18 °C or colder', '24V lamps', '一机一闸']],
])('numbers that belong to the words stay, through any number of edits: %j', (points) => {
  expect(read(points)).toEqual(points);
  expect(checkPointsFrom(checkPointsAsText(points))).toEqual(points);
});

test('numbering goes from a line that also begins with numbers of its own', () => {
  expect(read(['1、地面干燥', '2、1、2号空压机正常', '3、24V 照明完好'])).toEqual([
    '地面干燥',
    '1、2号空压机正常',
    '24V 照明完好',
  ]);
});

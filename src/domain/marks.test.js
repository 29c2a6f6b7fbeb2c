import { parseWaterHeight, spreadPositions } from './marks';

test.each([
  ['24', 'cm', 240],
  ['24,5', 'cm', 245],
  ['10', 'in', 254],
  ['240', 'cm', null],
  ['3', 'in', null],
  ['', 'cm', null],
])('the water height "%s" %s is %s mm', (text, lengthUnit, expectedMm) => {
  expect(parseWaterHeight(text, lengthUnit)).toBe(expectedMm);
});

test.each([
  ['distant positions stay', [10, 50, 90], [10, 50, 90]],
  ['equal positions spread around their centre', [50, 50, 50], [30, 50, 70]],
  ['a group at the edge stays in range', [100, 100], [80, 100]],
  [
    'a spread group pushes its neighbour',
    [25, 50, 50],
    [65 / 3, 125 / 3, 185 / 3],
  ],
  [
    'the gap shrinks when the range is full',
    Array(11).fill(50),
    [0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100],
  ],
])('%s', (_, positions, expectedPositions) => {
  expect(spreadPositions(positions, { minGap: 20, min: 0, max: 100 })).toEqual(
    expectedPositions.map(position => expect.closeTo(position)),
  );
});

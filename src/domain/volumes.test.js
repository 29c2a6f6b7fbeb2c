import {
  convertFromMl,
  getExcessMl,
  getGoalPercentage,
  getRemainingMl,
  isShortOfNominalBottle,
  parseAmount,
  stepAmount,
} from './volumes';

test.each([
  [1, 0.1],
  [1000, 33.8],
  [250, 8.5],
  [500, 16.9],
  [2000, 67.6],
])('%d ml converts to %d oz', (amountMl, expectedOz) => {
  expect(convertFromMl(amountMl, 'oz')).toBe(expectedOz);
});

test.each([
  [250, 12.5],
  [1000, 50],
  [1999, 99.9],
  [2000, 100],
  [2250, 112.5],
])(
  '%d ml is %d percent of the goal, rounded down',
  (amountMl, expectedPercentage) => {
    expect(getGoalPercentage(amountMl)).toBe(expectedPercentage);
  },
);

test('a total over the goal leaves nothing remaining', () => {
  expect(getRemainingMl(2250)).toBe(0);
});

test.each([
  [1999, 0],
  [2250, 250],
])('%d ml is %d ml over the goal', (totalMl, expectedMl) => {
  expect(getExcessMl(totalMl)).toBe(expectedMl);
});

describe('parseAmount', () => {
  test.each([
    ['16.9', 'oz', 500],
    ['16,9', 'oz', 500],
    ['67.6', 'oz', 2000],
    ['1.7', 'oz', 50],
    ['50', 'ml', 50],
    ['2000', 'ml', 2000],
    [' 330 ', 'ml', 330],
    ['250.', 'ml', 250],
    ['250,5', 'ml', 251],
  ])('"%s" %s is %d ml', (text, unit, expectedMl) => {
    expect(parseAmount(text, unit, 50)).toBe(expectedMl);
  });

  test.each([
    ['49', 'ml'],
    ['2001', 'ml'],
    ['1.6', 'oz'],
    ['67.7', 'oz'],
    ['', 'ml'],
    ['.', 'ml'],
    ['-100', 'ml'],
    ['1e3', 'ml'],
    ['0x80', 'ml'],
    ['1.2.3', 'oz'],
    ['a glass', 'ml'],
  ])('"%s" %s is refused', (text, unit) => {
    expect(parseAmount(text, unit, 50)).toBeNull();
  });

  test.each(['1,000', '1.000'])(
    '"%s" is refused instead of being read as 1 ml',
    text => {
      expect(parseAmount(text, 'ml', 1)).toBeNull();
    },
  );

  test('0 oz is below the 1 ml limit', () => {
    expect(parseAmount('0', 'oz', 1)).toBeNull();
  });
});

test.each([
  [250, 1, 'ml', 260],
  [333, -1, 'ml', 330],
  [50, -1, 'ml', 50],
  [1995, 1, 'ml', 2000],
  [250, 1, 'oz', 266],
  [1996, 1, 'oz', 2000],
])(
  'a step from %d ml in direction %d in %s gives %d ml',
  (amountMl, direction, unit, expectedMl) => {
    expect(stepAmount(amountMl, direction, unit, 50)).toBe(expectedMl);
  },
);

test.each([
  [1896, 'oz', true],
  [1890, 'oz', false],
  [2000, 'oz', false],
  [1896, 'ml', false],
])(
  '%d ml shown in %s is short of the nominal bottle: %s',
  (totalMl, unit, expected) => {
    expect(isShortOfNominalBottle(totalMl, unit)).toBe(expected);
  },
);

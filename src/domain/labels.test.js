import {
  findLabelError,
  getActiveLabels,
  getTargetRemainingMl,
  isOnTrack,
  resolveLabels,
  suggestFreeTime,
  suggestLabelTimes,
} from './labels';

const DAY_WINDOW = { dayStart: '08:00', dayEnd: '20:00' };

const createLabels = times =>
  resolveLabels(
    times.map(time => ({ id: `label-${time}`, time })),
    DAY_WINDOW,
  );
const createHourlyLabels = count =>
  createLabels(
    Array.from(
      { length: count },
      (_, index) => `${String(8 + index).padStart(2, '0')}:00`,
    ),
  );

test.each([
  ['08:00', 2000],
  ['14:00', 1000],
  ['20:00', 0],
  ['09:00', 1850],
  ['07:00', 2000],
  ['21:00', 0],
])('the target at %s is %d ml', (time, expectedMl) => {
  expect(getTargetRemainingMl(time, DAY_WINDOW)).toBe(expectedMl);
});

test('a target halfway between two steps rounds up', () => {
  expect(getTargetRemainingMl('19:51', DAY_WINDOW)).toBe(50);
});

test('the suggested times divide the window into eight parts', () => {
  expect(suggestLabelTimes(DAY_WINDOW)).toEqual([
    '09:30',
    '11:00',
    '12:30',
    '14:00',
    '15:30',
    '17:00',
    '18:30',
  ]);
});

test('a new label starts in the longest interval without one', () => {
  expect(suggestFreeTime(createLabels(['10:00', '12:00']), DAY_WINDOW)).toBe(
    '16:00',
  );
});

test.each([
  [0, 2000, false],
  [1, 2000, true],
  [999, 1000, false],
  [1000, 1000, true],
])(
  'a total of %d ml with a target of %d ml is on track: %s',
  (totalMl, targetRemainingMl, expected) => {
    expect(isOnTrack({ targetRemainingMl }, totalMl)).toBe(expected);
  },
);

test('only the first 12 labels are active', () => {
  expect(getActiveLabels(createHourlyLabels(13)).at(-1).time).toBe('19:00');
});

test.each([
  [{ time: '08:00' }, null],
  [{ time: '20:00' }, null],
  [{ time: '07:59' }, 'labelOutsideWindow'],
  [{ time: '20:01' }, 'labelOutsideWindow'],
  [{ time: '14:00' }, 'labelDuplicate'],
  [{ time: '14:00', editedId: 'label-14:00' }, null],
])('the draft %j beside a 14:00 label gives %s', (draft, expectedCode) => {
  expect(findLabelError(draft, createLabels(['14:00']), DAY_WINDOW)).toBe(
    expectedCode,
  );
});

test.each([
  [{ time: '08:30' }, 'labelLimit'],
  [{ time: '08:30', editedId: 'label-08:00' }, null],
])('the draft %j beside 12 labels gives %s', (draft, expectedCode) => {
  expect(findLabelError(draft, createHourlyLabels(12), DAY_WINDOW)).toBe(
    expectedCode,
  );
});

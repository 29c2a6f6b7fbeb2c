import { readPdfPage } from './readPdfPage';
import { createTransferRuntime } from './transferHelpers';

// Each label's time and its target in the default day window.
const SPREAD_TARGETS = {
  '09:30': 1750,
  '11:00': 1500,
  '12:30': 1250,
  '14:00': 1000,
  '15:30': 750,
  '17:00': 500,
  '18:30': 250,
};
const CROWDED_TARGETS = {
  '08:00': 2000,
  '08:01': 2000,
  '08:05': 2000,
  '12:00': 1350,
  '12:05': 1300,
  '12:10': 1300,
  '13:05': 1150,
  '13:25': 1100,
  '13:30': 1100,
  '19:45': 50,
  '19:59': 0,
  '20:00': 0,
};
const WATER_HEIGHTS_MM = [100, 240, 245, 246, 406.4];

let runtime;

beforeEach(() => {
  runtime = createTransferRuntime();
});

afterEach(() => runtime.stopRuntime());

function saveLabels(times) {
  times.forEach(time =>
    runtime
      .getState()
      .saveLabel({ time, reminderOn: false, quoteStyle: 'gentle' }),
  );
}

async function shareSheet(preferences) {
  runtime.getState().updatePreferences({ waterHeightMm: 240, ...preferences });
  await runtime.getState().shareLabelSheet();
  return readPdfPage(runtime.services.fileService.sharedFiles[0].content);
}

const isNear = (left, right) => Math.abs(left - right) < 0.01;
const isHorizontal = line => isNear(line.y1, line.y2);
const listTexts = page => page.texts.map(({ text }) => text);
const findText = (page, text) => page.texts.find(item => item.text === text);

/** Returns the bottom edge of each dashed outline, from left to right. */
function listBottomEdges({ lines }) {
  return lines.filter(line => line.isDashed && line.x2 - line.x1 > 1);
}

/** Follows the leader line from the caption of `time` to its mark. */
function findMark(page, time) {
  const caption = findText(page, time);
  const leader = page.lines.find(
    ({ x2, y2 }) =>
      Math.abs(caption.x - x2) < 3 && y2 > caption.y && y2 < caption.y + 3,
  );
  return page.lines.find(
    line =>
      line.thickness > 0.5 &&
      isHorizontal(line) &&
      isNear(line.x2, leader.x1) &&
      isNear(line.y2, leader.y1),
  );
}

/** Returns a mark's height on the strip once its parts are joined. */
function measureMarkHeight(page, time) {
  const mark = findMark(page, time);
  const [baseEdge, upperEdge] = listBottomEdges(page);
  if (isNear(mark.x1, baseEdge.x1)) {
    return mark.y1 - baseEdge.y1;
  }
  const tabLine = page.lines.find(
    ({ isDashed, x1, x2 }) =>
      !isDashed && isNear(x1, baseEdge.x1) && isNear(x2, baseEdge.x2),
  );
  return tabLine.y1 - baseEdge.y1 + (mark.y1 - upperEdge.y1);
}

describe.each([
  ['7 spread', SPREAD_TARGETS],
  ['12 crowded', CROWDED_TARGETS],
])('with %s labels', (_, targets) => {
  const times = Object.keys(targets);

  beforeEach(() => saveLabels(times));

  test.each(WATER_HEIGHTS_MM)(
    'each mark is within 1 mm of its height on a bottle of %d mm',
    async waterHeightMm => {
      const page = await shareSheet({ waterHeightMm });

      const errorsMm = times.map(time => {
        const expectedMm = (targets[time] / 2000) * waterHeightMm;
        return Math.abs(measureMarkHeight(page, time) - expectedMm);
      });
      expect(Math.max(...errorsMm)).toBeLessThan(1);
    },
  );

  test('captions on the shortest strip run down in order, 6 mm apart', async () => {
    const page = await shareSheet({ waterHeightMm: 100 });

    const ys = times.map(time => findText(page, time).y);
    const gaps = ys.slice(1).map((y, index) => ys[index] - y);
    expect(Math.min(...gaps)).toBeGreaterThan(6);
  });
});

test.each([
  [245, 1],
  [246, 2],
])('a bottle of %d mm has %d parts', async (waterHeightMm, partCount) => {
  const page = await shareSheet({ waterHeightMm });

  expect(listBottomEdges(page)).toHaveLength(partCount);
});

test.each(WATER_HEIGHTS_MM)(
  'the sheet for %d mm keeps 12 mm from the edges of A4 and Letter',
  async waterHeightMm => {
    saveLabels(Object.keys(CROWDED_TARGETS));

    const { lines, texts, width, height } = await shareSheet({ waterHeightMm });

    const margins = lines
      .flatMap(({ x1, y1, x2, y2 }) => [
        { x: x1, y: y1 },
        { x: x2, y: y2 },
      ])
      .concat(texts)
      .flatMap(({ x, y }) => [x, y, width - x, height - y]);
    expect([width, height]).toEqual([
      expect.closeTo(210),
      expect.closeTo(279.4),
    ]);
    expect(Math.min(...margins)).toBeGreaterThan(12);
  },
);

test('the calibration line is 50 mm long', async () => {
  const page = await shareSheet();

  const caption = page.texts.find(({ text }) => text.startsWith('50 mm'));
  const line = page.lines.find(
    ({ x1, x2, y1 }) =>
      x1 < caption.x && x2 > caption.x && Math.abs(y1 - caption.y) < 6,
  );
  expect(line.x2 - line.x1).toBeCloseTo(50);
});

test('the PDF asks to be printed without scaling', async () => {
  const { pdf } = await shareSheet();

  expect(pdf.catalog.getViewerPreferences().getPrintScaling()).toBe('None');
});

test('captions follow the unit and the clock format', async () => {
  saveLabels(['14:00']);
  runtime.getState().updateSettings({ unit: 'oz' });

  const page = await shareSheet({ clockFormat: '12h' });

  expect(listTexts(page)).toEqual(
    expect.arrayContaining(['2:00 PM', '33.8 oz left']),
  );
});

test('a label outside the day window is left off', async () => {
  saveLabels(['09:30', '14:00']);
  runtime.getState().updateSettings({ dayStart: '10:00' });

  const page = await shareSheet();

  expect(listTexts(page).filter(text => /^\d\d:/.test(text))).toEqual([
    '14:00',
  ]);
});

test('the sheet is shared as a base64 PDF', async () => {
  await shareSheet();

  expect(runtime.services.fileService.sharedFiles).toMatchObject([
    { mimeType: 'application/pdf', encoding: 'base64' },
  ]);
});

test('without a water height, the action rejects', async () => {
  await expect(runtime.getState().shareLabelSheet()).rejects.toThrow(
    'waterHeightMm null',
  );
});

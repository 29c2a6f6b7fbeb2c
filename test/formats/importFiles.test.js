import { MAX_FILE_BYTES } from '../../src/formats/csv/createImportPlan';
import { MAX_LINE_COUNT } from '../../src/formats/csv/readCsvRows';
import {
  createCsv,
  createTransferRuntime,
  createUuid,
} from './transferHelpers';

const VALID_ROW = '2027-01-05 08:00,250';
const CLEAN_FILE = [
  'id,taken_at,day_key,amount_ml,source',
  `${createUuid(1)},2027-01-05T08:10:07+01:00,2027-01-05,250,button`,
  `${createUuid(2)},2027-01-14T23:45:00-08:00,2027-01-14,1000,edit`,
  '',
].join('\n');

let runtime;

beforeEach(() => {
  runtime = createTransferRuntime();
});

afterEach(() => runtime.stopRuntime());

const changeRows = change =>
  CLEAN_FILE.trim()
    .split('\n')
    .map(line => change(line.split(',')))
    .join('\n');

test.each([
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
  ['a sep= line', `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['a title', `"My" drinks; 2027, January\n\n${CLEAN_FILE}`],
  ['upper case', CLEAN_FILE.toUpperCase()],
  ['spaced names', CLEAN_FILE.replace('amount_ml', ' Amount (ml) ')],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n,,,,\n \n')],
  ['a repeated header', `${CLEAN_FILE}id,taken_at,day_key,amount_ml,source`],
  ['reordered columns', changeRows(cells => cells.reverse().join())],
  ['an extra column', changeRows(cells => `"a, b\nc",${cells.join()}`)],
  ['trailing delimiters', CLEAN_FILE.replaceAll(/(button|edit)/g, '$1,,')],
  ['quotes and CRLF', changeRows(cells => `"${cells.join('","')}"\r`) + '\n'],
  ['spaces before quotes', changeRows(cells => `"${cells.join('", "')}"`)],
  ['a stale day_key', CLEAN_FILE.replace(',2027-01-14,', ',2027-01-05,')],
  [
    'a byte-order mark and quotes',
    `\ufeff${changeRows(cells => `"${cells.join('","')}"`)}`,
  ],
  [
    'decimal commas',
    CLEAN_FILE.replaceAll(',', ';').replace(';250;', ';250,00;'),
  ],
])('a file with %s gives the plan of the clean file', async (_, text) => {
  const expectedPlan = await runtime.planImport(CLEAN_FILE);

  const plan = await runtime.planImport(text);

  expect(expectedPlan.entries).toHaveLength(2);
  expect(plan).toEqual(expectedPlan);
});

test('a Windows-1252 byte in an unused column does no harm', async () => {
  const text = `note,taken_at,amount_ml\ncafé,${VALID_ROW}`;

  const plan = await runtime.planImport(Buffer.from(text, 'latin1'));

  expect(plan.totalMl).toBe(250);
});

describe('skipped rows', () => {
  test.each(['\n', '\r\n', '\r'])(
    'line numbers count a title, empty rows and cells that contain %j',
    async newline => {
      const text = [
        'Title',
        'taken_at,amount_ml,note',
        '',
        `${VALID_ROW},"two`,
        'lines"',
        'invalid,250,',
      ].join(newline);

      const plan = await runtime.planImport(text);

      expect(plan.skippedRows).toMatchObject([{ line: 6 }]);
    },
  );

  test('line numbers stay right in a file of many chunks', async () => {
    const rows = Array(4000).fill(`${VALID_ROW},"two\r\nlines"`);
    const lines = ['taken_at,amount_ml,note', ...rows, 'invalid,250'];

    const plan = await runtime.planImport(lines.join('\r\n'));

    expect(plan.entries).toHaveLength(4000);
    expect(plan.skippedRows).toMatchObject([{ line: 8002 }]);
  });

  test('all are counted and the first 100 are listed', async () => {
    const plan = await runtime.planImport(createCsv(...Array(150).fill('x,1')));

    expect(plan.skippedCount).toBe(150);
    expect(plan.skippedRows).toHaveLength(100);
    expect(plan.skippedRows.at(-1).line).toBe(101);
  });

  test('a message quotes only the start of a long cell', async () => {
    const plan = await runtime.planImport(createCsv(`${'x'.repeat(5000)},1`));

    expect(plan.skippedRows[0].message.length).toBeLessThan(200);
  });
});

describe('refusals', () => {
  const manyRows = Array(5000).fill(VALID_ROW);

  test.each([
    ['an empty file', '\ufeff \n', 'is empty'],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'), 'CSV UTF-8'],
    ['a workbook', Buffer.from('504b030414000600', 'hex'), 'CSV UTF-8'],
    ['no header', VALID_ROW, 'no header row'],
    ['only a header', createCsv(''), 'no drinks'],
    ['a missing column', 'Title\ntaken_at;ounces', 'line 2 has no amount_ml'],
    ['a repeated column', 'taken_at,amount_ml,Amount ML', 'more than one'],
    ['an open quote', createCsv(VALID_ROW, '"x', VALID_ROW), 'Line 3 has a'],
    ['a stray quote', createCsv('"a" b,1', VALID_ROW, '"c",1'), 'Line 2 has a'],
    ['an open quote in a long file', createCsv('"x', ...manyRows), 'Line 2 '],
    [
      'too many lines',
      createCsv(VALID_ROW) + '\n'.repeat(MAX_LINE_COUNT),
      'more than 250000 lines',
    ],
  ])('%s is refused with its cause', async (_, content, cause) => {
    const result = await runtime.planImport(content);

    expect(result).toEqual({ refusal: expect.stringContaining(cause) });
  });

  test('a file over the size limit is refused without being read', async () => {
    const readText = jest.fn();
    const byteCount = MAX_FILE_BYTES + 1;
    runtime.services.fileService.pickedFile = { byteCount, readText };

    const { refusal } = await runtime.getState().prepareImport();

    expect(refusal).toContain('larger than 20 MB');
    expect(readText).not.toHaveBeenCalled();
  });

  test('a file at the size limit is read', async () => {
    runtime.services.fileService.pickedFile = {
      byteCount: MAX_FILE_BYTES,
      readText: async () => CLEAN_FILE,
    };

    const plan = await runtime.getState().prepareImport();

    expect(plan.entries).toHaveLength(2);
  });
});

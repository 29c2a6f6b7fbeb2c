import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readBuildConfiguration } from './readBuildConfiguration';

const API_URL = 'https://api.example.com';
const BUGSNAG_API_KEY = '0123456789abcdef0123456789abcdef';

let projectDirectory;

beforeEach(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'litremark-'));
});

afterEach(() => {
  fs.rmSync(projectDirectory, { recursive: true });
});

function writeProjectFile(name, content) {
  fs.writeFileSync(path.join(projectDirectory, name), content);
}

function readConfiguration({ environment = {}, isRelease = false } = {}) {
  return readBuildConfiguration({ projectDirectory, environment, isRelease });
}

test('a debug build needs no configuration', () => {
  expect(readConfiguration()).toEqual({ API_URL: '', BUGSNAG_API_KEY: '' });
});

test.each([
  ['plain lines', `API_URL=${API_URL}\nBUGSNAG_API_KEY=${BUGSNAG_API_KEY}\n`],
  [
    'quotes and comments',
    `# Staging\nAPI_URL="${API_URL}"\nBUGSNAG_API_KEY=${BUGSNAG_API_KEY} # key`,
  ],
  [
    'a byte order mark and CRLF',
    `\uFEFFAPI_URL=${API_URL}\r\nBUGSNAG_API_KEY=${BUGSNAG_API_KEY}\r\n`,
  ],
  [
    'an unrelated variable',
    `AUTH_SECRET=secret\nAPI_URL=${API_URL}\nBUGSNAG_API_KEY=${BUGSNAG_API_KEY}`,
  ],
])('returns exactly the two settings of a .env with %s', (_, content) => {
  writeProjectFile('.env', content);

  expect(readConfiguration()).toEqual({ API_URL, BUGSNAG_API_KEY });
});

test('an unedited copy of .env.example configures nothing', () => {
  const examplePath = path.join(__dirname, '..', '.env.example');
  writeProjectFile('.env', fs.readFileSync(examplePath));

  expect(readConfiguration()).toEqual({ API_URL: '', BUGSNAG_API_KEY: '' });
});

test('an environment variable overrides .env', () => {
  writeProjectFile('.env', 'API_URL=https://staging.example.com');

  expect(readConfiguration({ environment: { API_URL } }).API_URL).toBe(API_URL);
});

test('an empty environment variable does not override .env', () => {
  writeProjectFile('.env', `API_URL=${API_URL}`);

  const configuration = readConfiguration({ environment: { API_URL: '' } });

  expect(configuration.API_URL).toBe(API_URL);
});

test('a release build without API_URL is refused', () => {
  expect(() => readConfiguration({ isRelease: true })).toThrow(/API_URL/);
});

test('a malformed BUGSNAG_API_KEY is refused', () => {
  const environment = { BUGSNAG_API_KEY: 'your-key' };

  expect(() => readConfiguration({ environment })).toThrow(/32 hexadecimal/);
});

test('a file that would override .env in the bundle is refused', () => {
  writeProjectFile('.env.production', 'API_URL=http://api.example.com');

  expect(readConfiguration).toThrow('.env.production is not supported');
});

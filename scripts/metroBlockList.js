const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);

const BLOCKED_DIRECTORIES = [
  'android/app/build',
  'android/build',
  'build',
  'coverage',
  'ios/Pods',
  'ios/build',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(ROOT_DIRECTORY, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

/** The paths that Metro neither watches nor resolves, on any platform. */
const blockList = BLOCKED_DIRECTORIES.map(createDirectoryPattern);

module.exports = { blockList };

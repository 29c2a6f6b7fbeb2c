// Builds each platform's release bundle into build/, as Gradle and Xcode do,
// and checks its size and its modules.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const MAX_BYTECODE_BYTES = 5_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(bench|dev|e2e|test)[\\/]|^src.*\.test\./;

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

/**
 * Returns the flags that the platform's release build passes to hermesc. Without
 * -output-source-map, the bytecode keeps its debug information. Gradle always
 * passes it, and Xcode only when SOURCEMAP_FILE is set.
 */
function readHermescFlags(platform) {
  const hasSourceMap =
    platform === 'android' ||
    /^export SOURCEMAP_FILE=/m.test(
      fs.readFileSync(path.join(ROOT_DIRECTORY, 'ios/.xcode.env'), 'utf8'),
    );
  return hasSourceMap ? ['-O', '-output-source-map'] : ['-O'];
}

function runProgram(programPath, programArguments) {
  execFileSync(programPath, programArguments, {
    cwd: ROOT_DIRECTORY,
    env: { API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.mkdirSync(outputDirectory, { recursive: true });

  runProgram(process.execPath, [
    path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runProgram(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    ...readHermescFlags(platform),
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    byteCount: fs.statSync(bytecodePath).size,
    modulePaths: sources.map(source => path.relative(ROOT_DIRECTORY, source)),
  };
}

function findViolations({ byteCount, modulePaths }) {
  const violations = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `the bundle contains ${modulePath}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(`the bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
  return violations;
}

for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  const megabytes = (bundle.byteCount / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode from ${bundle.modulePaths.length} modules`,
  );
  for (const violation of findViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}

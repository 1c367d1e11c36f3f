const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

// The Hermes packages name their directories of executables this way.
const HERMES_PLATFORM_DIRECTORY = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
}[process.platform];

/** Returns the command's standard output. Throws with all of its output when it fails. */
function runCommand(command, args) {
  try {
    return execFileSync(command, args, {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: 'pipe',
    });
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  }
}

function runReactNative(args) {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}

function readText(filePath) {
  return fs.readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Lists the root-relative paths under `directory` that match `pattern`, without ignored files. */
function listFiles(directory, pattern) {
  const gitArgs = ['ls-files', '--cached', '--others', '--exclude-standard'];
  return runCommand('git', [...gitArgs, directory])
    .split('\n')
    .filter(filePath => pattern.test(filePath))
    .filter(filePath => fs.existsSync(path.join(ROOT_DIRECTORY, filePath)));
}

/** Returns the first capture group of each match. */
function findAll(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Creates a directory that is removed when the process exits. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'shelfward-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs each check, which returns a summary or throws, and sets the exit code. */
function runChecks(checksByName) {
  for (const [name, runCheck] of Object.entries(checksByName)) {
    try {
      console.log(`ok    ${name}: ${runCheck()}`);
    } catch (error) {
      console.error(`FAIL  ${name}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

module.exports = {
  HERMES_PLATFORM_DIRECTORY,
  ROOT_DIRECTORY,
  createTemporaryDirectory,
  findAll,
  listFiles,
  readText,
  runChecks,
  runCommand,
  runReactNative,
};

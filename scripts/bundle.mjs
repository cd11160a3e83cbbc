// Builds the iOS and Android release bundles and compiles them to Hermes
// bytecode, as a check that needs neither platform's SDK. The output is discarded.
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {availableParallelism, tmpdir} from 'node:os';
import {join, sep} from 'node:path';
import {promisify} from 'node:util';

const PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const BYTES_PER_MEGABYTE = 1024 * 1024;

const projectDirectory = join(import.meta.dirname, '..');
const runProgram = promisify(execFile);

async function buildBundle(platform, bundlePath, sourceMapPath) {
  const workerCount = Math.ceil(availableParallelism() / PLATFORMS.length);
  await runProgram(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--max-workers=${workerCount}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {cwd: projectDirectory},
  );
}

async function assertNoDevModules(sourceMapPath) {
  const {sections} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  if (!sources.includes(join(projectDirectory, 'index.js'))) {
    throw new Error('The source map does not list index.js by absolute path.');
  }
  const devDirectory = join(projectDirectory, 'dev') + sep;
  const devModules = sources.filter(source => source.startsWith(devDirectory));
  if (devModules.length > 0) {
    throw new Error(
      `The release bundle contains modules from dev/:\n${devModules.join('\n')}`,
    );
  }
}

async function compileBundle(bundlePath, bytecodePath) {
  const hermescPath = join(
    projectDirectory,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  await runProgram(hermescPath, [
    '-O0',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

/** Prints the result and returns whether the platform's bundle is valid. */
async function checkPlatform(platform) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'setlight-bundle-'));
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = join(outputDirectory, 'index.map');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  try {
    await buildBundle(platform, bundlePath, sourceMapPath);
    await assertNoDevModules(sourceMapPath);
    await compileBundle(bundlePath, bytecodePath);
    const {size} = await stat(bytecodePath);
    const megabytes = (size / BYTES_PER_MEGABYTE).toFixed(1);
    console.log(`${platform}: ${megabytes} MB of unoptimized bytecode`);
    return true;
  } catch (error) {
    console.error(`${platform}: ${error.message}`);
    return false;
  } finally {
    await rm(outputDirectory, {recursive: true});
  }
}

const results = await Promise.all(PLATFORMS.map(checkPlatform));
process.exitCode = results.every(Boolean) ? 0 : 1;

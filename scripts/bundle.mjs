// Builds the iOS and Android release bundles and compiles them to Hermes
// bytecode, as a check that needs neither platform's SDK. The output is discarded.
// `--measure` optimizes the bytecode as a release build does, which is slower,
// and lists the largest packages.
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {availableParallelism, tmpdir} from 'node:os';
import {join, sep} from 'node:path';
import {parseArgs, promisify} from 'node:util';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';

const PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const BYTES_PER_MEGABYTE = 1024 * 1024;
const LISTED_PACKAGE_COUNT = 12;
// The @formatjs packages are listed together, because they are one polyfill.
const PACKAGE_PATTERN = /.*node_modules\/(@formatjs|@[^/]+\/[^/]+|[^/]+)/;

const projectDirectory = join(import.meta.dirname, '..');
const runProgram = promisify(execFile);
const {values: options} = parseArgs({options: {measure: {type: 'boolean'}}});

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

/** Returns the source path and the bundled length of each module. */
async function readModules(bundlePath, sourceMapPath) {
  const lines = (await readFile(bundlePath, 'utf8')).split('\n');
  const {sections} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return sections.map(({offset, map}, index) => ({
    source: map.sources[0],
    length: sumBy(
      lines.slice(offset.line, sections[index + 1]?.offset.line),
      line => line.trim().length,
    ),
  }));
}

function assertNoDevModules(modules) {
  const sources = modules.map(({source}) => source);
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
    ...(options.measure ? ['-O', '-output-source-map'] : ['-O0']),
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function printLargestPackages(modules) {
  const totalLength = sumBy(modules, 'length');
  const modulesByPackage = groupBy(
    modules,
    ({source}) => PACKAGE_PATTERN.exec(source)?.[1] ?? 'setlight',
  );
  const packages = Object.entries(modulesByPackage)
    .map(([name, ownModules]) => ({name, length: sumBy(ownModules, 'length')}))
    .sort((left, right) => right.length - left.length);
  for (const {name, length} of packages.slice(0, LISTED_PACKAGE_COUNT)) {
    const percentage = ((100 * length) / totalLength).toFixed(1);
    console.log(`${percentage.padStart(6)}% of the JavaScript: ${name}`);
  }
}

/** Prints the result and returns whether the platform's bundle is valid. */
async function checkPlatform(platform) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'setlight-bundle-'));
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = join(outputDirectory, 'index.map');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  try {
    await buildBundle(platform, bundlePath, sourceMapPath);
    const modules = await readModules(bundlePath, sourceMapPath);
    assertNoDevModules(modules);
    await compileBundle(bundlePath, bytecodePath);
    const {size} = await stat(bytecodePath);
    const megabytes = (size / BYTES_PER_MEGABYTE).toFixed(2);
    if (options.measure) {
      console.log(`${platform}: ${megabytes} MB of bytecode`);
      printLargestPackages(modules);
    } else {
      console.log(`${platform}: ${megabytes} MB of unoptimized bytecode`);
    }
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

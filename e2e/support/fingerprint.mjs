import {createHash} from 'node:crypto';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const SOURCE_FILE = /\.(css|html|js|json|lock|mjs|py|tsx?|txt)$/;
const TEST_FILE = /\.test\.tsx?$/;

function listFiles(fileOrDirectory) {
  if (statSync(fileOrDirectory).isFile()) {
    return [fileOrDirectory];
  }
  return readdirSync(fileOrDirectory, {recursive: true})
    .filter(name => SOURCE_FILE.test(name) && !TEST_FILE.test(name))
    .map(name => path.join(fileOrDirectory, name))
    .sort();
}

/** Returns a hash that changes when a source file under `paths` changes. */
export function computeFingerprint(paths) {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(listFiles)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

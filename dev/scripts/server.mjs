import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

export const SERVER_DIRECTORY = path.resolve('server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

/** Runs `python -m ...moduleArguments` in server/, and rejects unless it exits with status 0. */
export async function runPythonModule(moduleArguments, environment) {
  const child = spawn(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...environment},
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${moduleArguments[0]} exited with status ${exitCode}.`);
  }
}

export function isResponding(url) {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Resolves once `url` responds with a success status. Aborting `signal` rejects. */
export async function waitForUrl(url, signal) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (Date.now() > deadline) {
      throw new Error(`${url} did not respond in ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS, null, {signal});
  }
}

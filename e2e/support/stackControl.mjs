import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {isResponding} from '../../dev/scripts/server.mjs';
import {STACK_DIRECTORY} from './TestStack.mjs';

export const CONTROL_URL_PATH = path.join(STACK_DIRECTORY, 'control-url');

/** Returns the control URL of this checkout's `npm run test:stack`, or null if none runs. */
export async function findControlUrl() {
  if (!existsSync(CONTROL_URL_PATH)) {
    return null;
  }
  const controlUrl = readFileSync(CONTROL_URL_PATH, 'utf8');
  return (await isResponding(controlUrl)) ? controlUrl : null;
}

export async function refreshRunningStack(controlUrl) {
  const response = await fetch(controlUrl, {method: 'POST'});
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.json();
}

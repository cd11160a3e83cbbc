/** `npm run test:stack`: keeps one test stack running for Playwright runs to reuse. */
import {once} from 'node:events';
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';

import {CONTROL_URL_PATH, findControlUrl} from './stackControl.mjs';
import {STACK_DIRECTORY, TestStack} from './TestStack.mjs';

if (await findControlUrl()) {
  console.error('A test stack is already running in this checkout.');
  process.exit(1);
}

const stack = new TestStack();
let lastRefresh = Promise.allSettled([]);

/** POST refreshes the stack, one refresh at a time. Other methods only confirm that it runs. */
async function handleRequest(request, response) {
  if (request.method !== 'POST') {
    response.end();
    return;
  }
  lastRefresh = Promise.allSettled([lastRefresh.then(() => stack.refresh())]);
  const [{value, reason}] = await lastRefresh;
  response.statusCode = reason ? 500 : 200;
  response.end(reason ? reason.message : JSON.stringify(value));
}

const controlServer = createServer(handleRequest).listen(0, '127.0.0.1');
await once(controlServer, 'listening');
mkdirSync(STACK_DIRECTORY, {recursive: true});
writeFileSync(
  CONTROL_URL_PATH,
  `http://127.0.0.1:${controlServer.address().port}`,
);
console.log(
  `The test stack starts at the next Playwright run. To stop it, press Ctrl-C or run \`kill ${process.pid}\`.`,
);

await new Promise(resolve => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve);
});
rmSync(CONTROL_URL_PATH);
await lastRefresh;
await stack.stop();
process.exit(0);

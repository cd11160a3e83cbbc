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
/** Resolves when every received refresh request has its response. */
let refreshQueue = Promise.resolve();

async function respondWithRefresh(response) {
  try {
    response.end(JSON.stringify(await stack.refresh()));
  } catch (error) {
    response.statusCode = 500;
    response.end(error.message);
  }
}

/** POST refreshes the stack, one refresh at a time. Other methods only confirm that it runs. */
function handleRequest(request, response) {
  if (request.method === 'POST') {
    refreshQueue = refreshQueue.then(() => respondWithRefresh(response));
  } else {
    response.end();
  }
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
await refreshQueue;
await stack.stop();
process.exit(0);

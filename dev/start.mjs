/** `npm run dev`: prepares the database, then runs the server, Metro and the preview. */
import {existsSync} from 'node:fs';
import concurrently from 'concurrently';

import {findFreePort, getNetworkHost, isPortFree} from './scripts/network.mjs';
import {
  PYTHON_PATH,
  runPythonModule,
  SERVER_DIRECTORY,
  waitForUrl,
} from './scripts/server.mjs';

const DEFAULT_PORTS = {API_PORT: 8000, PREVIEW_PORT: 5173, METRO_PORT: 8081};

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function resolvePorts() {
  const ports = {};
  for (const [name, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    ports[name] = process.env[name] ?? String(defaultPort);
    if (!(await isPortFree(Number(ports[name])))) {
      exitWithMessage(
        `Port ${ports[name]} is in use. Free it, or set ${name} to another port.`,
      );
    }
  }
  return ports;
}

function startProcesses(environment) {
  const serverOptions = {cwd: SERVER_DIRECTORY, env: environment};
  return concurrently(
    [
      {
        name: 'api',
        command: `.venv/bin/uvicorn dev.main:app --host 0.0.0.0 --port ${environment.API_PORT} --reload --no-access-log`,
        ...serverOptions,
      },
      {
        name: 'worker',
        command: '.venv/bin/python -m dev.worker',
        ...serverOptions,
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${environment.METRO_PORT}`,
      },
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mjs --port ${environment.PREVIEW_PORT}`,
        env: environment,
      },
    ],
    {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
  );
}

async function printAddressesWhenReady(environment, signal) {
  const previewUrl = `http://localhost:${environment.PREVIEW_PORT}`;
  await waitForUrl(`http://127.0.0.1:${environment.API_PORT}/health`, signal);
  await waitForUrl(previewUrl, signal);
  console.log(`
Setlight is running. Ctrl-C stops it.

  Preview  ${previewUrl}
  API      ${environment.PUBLIC_BASE_URL}
  Metro    http://localhost:${environment.METRO_PORT}
`);
}

if (!existsSync(PYTHON_PATH)) {
  exitWithMessage(
    "The server's packages are missing. Run `poetry -P server install`.",
  );
}

const ports = await resolvePorts();
const environment = {
  ...ports,
  SMTP_PORT: process.env.SMTP_PORT ?? String(await findFreePort()),
  PUBLIC_BASE_URL:
    process.env.PUBLIC_BASE_URL ??
    `http://${getNetworkHost()}:${ports.API_PORT}`,
};

console.log(
  'Preparing the database. The first start also loads the demo data.',
);
// dev.prepare prints its own one-line reason when it fails.
await runPythonModule(['dev.prepare'], environment).catch(() =>
  process.exit(1),
);

const startup = new AbortController();
printAddressesWhenReady(environment, startup.signal).catch(error => {
  if (!startup.signal.aborted) {
    console.error(error.message);
  }
});
await startProcesses(environment).result.catch(() => {
  process.exitCode = 1;
});
startup.abort();

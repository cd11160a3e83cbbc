import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {closeSync, mkdirSync, mkdtempSync, openSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import {findFreePort} from '../../dev/scripts/network.mjs';
import {
  PYTHON_PATH,
  runPythonModule,
  SERVER_DIRECTORY,
  waitForUrl,
} from '../../dev/scripts/server.mjs';
import {computeFingerprint} from './fingerprint.mjs';

export const STACK_DIRECTORY = path.resolve('build/test-stack');
const SERVER_LOG_PATH = path.join(STACK_DIRECTORY, 'server.log');
const VITE_PATH = 'node_modules/.bin/vite';
const DEFAULT_DATABASE_URL = 'postgresql://localhost/setlight';

const SOURCES = {
  app: ['src', 'dev/fakes', 'dev/preview', 'package-lock.json'],
  server: ['server/setlight', 'server/dev'],
  database: ['server/migrations', 'server/dev/demo'],
};

/** The API, worker and built preview, with their own database, Redis prefix, ports and media. */
export class TestStack {
  #fingerprints = {};
  #serverProcesses = [];
  #directory = mkdtempSync(path.join(tmpdir(), 'setlight-e2e-'));
  #environment;
  #serverExit;
  #previewProcess;
  #viteArguments = [
    '--config=dev/preview/vite.config.mjs',
    `--outDir=${path.join(this.#directory, 'app')}`,
  ];

  /** Applies changes to the sources, resets the data, and returns `{apiUrl, previewUrl}`. */
  async refresh() {
    this.#environment ??= await this.#createEnvironment();
    const results = await Promise.allSettled([
      this.#runIfChanged('app', () => this.#buildApp()),
      this.#refreshServer(),
    ]);
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    const previewUrl = `http://127.0.0.1:${this.#environment.PREVIEW_PORT}`;
    this.#previewProcess ??= this.#startPreview();
    await waitForUrl(previewUrl);
    return {apiUrl: this.#environment.PUBLIC_BASE_URL, previewUrl};
  }

  async stop() {
    this.#previewProcess?.kill();
    await this.#stopServer();
    if (this.#environment) {
      await runPythonModule(['dev.snapshots', 'drop'], this.#environment);
    }
    rmSync(this.#directory, {recursive: true});
  }

  async #createEnvironment() {
    const name = `setlight_e2e_${randomBytes(4).toString('hex')}`;
    const databaseUrl = new URL(
      process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    );
    databaseUrl.pathname = name;
    const apiPort = await findFreePort();
    return {
      DATABASE_URL: databaseUrl.href,
      REDIS_PREFIX: `${name}:`,
      MEDIA_DIRECTORY: path.join(this.#directory, 'media'),
      API_PORT: String(apiPort),
      PREVIEW_PORT: String(await findFreePort()),
      // Overrides a mail server that the developer's shell names.
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(await findFreePort()),
      SMTP_SECURITY: 'none',
      SMTP_USERNAME: undefined,
      SMTP_PASSWORD: undefined,
      PUBLIC_BASE_URL: `http://127.0.0.1:${apiPort}`,
    };
  }

  async #runIfChanged(part, action) {
    const fingerprint = computeFingerprint(SOURCES[part]);
    if (fingerprint !== this.#fingerprints[part]) {
      delete this.#fingerprints[part];
      await action();
      this.#fingerprints[part] = fingerprint;
    }
  }

  /** A development build, so that React's warnings reach the console. */
  async #buildApp() {
    await promisify(execFile)(
      VITE_PATH,
      [
        'build',
        ...this.#viteArguments,
        '--emptyOutDir',
        '--mode=development',
        '--minify=false',
      ],
      {env: {...process.env, NODE_ENV: 'development'}},
    );
  }

  /** A separate process, because Vite exits on SIGTERM before `stop` could clean up. */
  #startPreview() {
    return spawn(
      VITE_PATH,
      [
        'preview',
        ...this.#viteArguments,
        '--host=127.0.0.1',
        `--port=${this.#environment.PREVIEW_PORT}`,
      ],
      {
        env: {...process.env, ...this.#environment},
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
  }

  async #refreshServer() {
    await this.#runIfChanged('database', async () => {
      await this.#stopServer();
      await runPythonModule(['dev.snapshots', 'drop'], this.#environment);
      await runPythonModule(['dev.prepare'], this.#environment);
      await runPythonModule(['dev.snapshots', 'save'], this.#environment);
    });
    await runPythonModule(['dev.snapshots', 'restore'], this.#environment);
    await this.#runIfChanged('server', () => this.#restartServer());
    // After a restore, the first request also makes the API replace its connections.
    const healthUrl = `${this.#environment.PUBLIC_BASE_URL}/health`;
    await waitForUrl(healthUrl, this.#serverExit.signal).catch(() => {
      delete this.#fingerprints.server;
      throw new Error(`The server did not start. See ${SERVER_LOG_PATH}.`);
    });
  }

  async #restartServer() {
    await this.#stopServer();
    mkdirSync(STACK_DIRECTORY, {recursive: true});
    const logDescriptor = openSync(SERVER_LOG_PATH, 'w');
    const modules = [
      ['uvicorn', 'dev.main:app', '--port', this.#environment.API_PORT],
      ['dev.worker'],
    ];
    this.#serverExit = new AbortController();
    this.#serverProcesses = modules.map(moduleArguments =>
      spawn(PYTHON_PATH, ['-m', ...moduleArguments], {
        cwd: SERVER_DIRECTORY,
        env: {...process.env, ...this.#environment},
        stdio: ['ignore', logDescriptor, logDescriptor],
      }).on('exit', () => {
        delete this.#fingerprints.server;
        this.#serverExit.abort();
      }),
    );
    closeSync(logDescriptor);
  }

  async #stopServer() {
    const runningProcesses = this.#serverProcesses.filter(
      child => child.exitCode === null && child.signalCode === null,
    );
    runningProcesses.forEach(child => child.kill());
    await Promise.all(runningProcesses.map(child => once(child, 'exit')));
  }
}

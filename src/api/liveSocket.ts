import {z} from 'zod';

import {tokenRejectionEvents} from './httpClient';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** The server sends a heartbeat after 25 s without a message. */
const SILENCE_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

// OpenAPI does not describe WebSockets, so their messages are declared here.
const updateSchema = z.object({
  type: z.literal('update'),
  topic: z.enum(['claims', 'clips', 'events', 'inbox', 'lineups', 'sources']),
  notification: z
    .object({
      id: z.string(),
      kind: z.string(),
      title: z.string(),
      body: z.string(),
      eventId: z.string().nullable(),
      claimId: z.string().nullable(),
    })
    .nullable(),
});
const messageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  updateSchema,
]);

export type LiveUpdate = z.infer<typeof updateSchema>;

interface LiveSocketOptions {
  apiBaseUrl: string;
  token: string;
  installationId: string;
  /** Called after each connection. Updates sent before it were missed. */
  onReady: () => void;
  onUpdate: (update: LiveUpdate) => void;
}

interface LiveSocket {
  /** Replaces the connection now, without waiting for the backoff. */
  reconnect(): void;
  close(): void;
}

/** Keeps a connection open until `close`, reconnecting with backoff. */
export function openLiveSocket({
  apiBaseUrl,
  token,
  installationId,
  onReady,
  onUpdate,
}: LiveSocketOptions): LiveSocket {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function disconnect(): void {
    clearTimeout(timer);
    const previousSocket = socket;
    socket = null;
    previousSocket?.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    // Jitter spreads out the phones that a server restart disconnected.
    timer = setTimeout(connect, retryDelayMs * (0.5 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function restartSilenceTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function handleMessage(json: string): void {
    restartSilenceTimer();
    // Heartbeats, and messages that a newer server adds, parse as undefined.
    const message = messageSchema.safeParse(JSON.parse(json)).data;
    if (message?.type === 'ready') {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      onReady();
    } else if (message) {
      onUpdate(message);
    }
  }

  function handleClose(code: number | undefined): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      disconnect();
      tokenRejectionEvents.emit();
    } else {
      scheduleReconnect();
    }
  }

  function connect(): void {
    disconnect();
    const current = new WebSocket(
      `${apiBaseUrl.replace(/^http/, 'ws')}/socket`,
    );
    socket = current;
    current.onopen = () => {
      if (current === socket) {
        current.send(JSON.stringify({token, installationId}));
      } else {
        // Android ignores `close` during the handshake.
        current.close();
      }
    };
    current.onmessage = ({data}) => {
      if (current === socket) {
        handleMessage(data);
      }
    };
    current.onclose = ({code}) => {
      if (current === socket) {
        handleClose(code);
      }
    };
    restartSilenceTimer();
  }

  connect();
  return {reconnect: connect, close: disconnect};
}

import {hasErrorStatus, isRefusal, type ApiError} from '../api/apiError';
import type {AccountStore} from './accountStore';

const STORE_ENTRY_NAME = 'writeQueue';
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** After this many 500 responses, a write no longer blocks the later ones. */
const MAX_BLOCKING_ERROR_COUNT = 3;
const NO_WRITES: never[] = [];

export interface QueuedWrite {
  targetType: string;
  targetId: string;
}

interface WriteQueueOptions<Write> {
  store: AccountStore;
  /** Must be idempotent: a write whose response was lost is sent again. */
  sendWrite: (write: Write) => Promise<void>;
  onRefused: (write: Write, error: ApiError) => void;
  /** Receives the writes that one flush got accepted or refused. */
  onFlushed: (writes: Write[]) => void;
}

export interface WriteQueue<Write> {
  /** Replaces the queued write for the same target, if any, and flushes. */
  enqueue(write: Write): Promise<void>;
  /**
   * Sends the writes in order, until one fails without being refused. A write
   * that keeps getting a 500 response is skipped and stays queued.
   */
  flush(): Promise<void>;
  /** Stops sending permanently. The remaining writes stay in the store. */
  stop(): void;
}

export function getQueuedWrites<Write>(store: AccountStore): Write[] {
  return store.get<Write[]>(STORE_ENTRY_NAME) ?? NO_WRITES;
}

export function hasSameTarget(left: QueuedWrite, right: QueuedWrite): boolean {
  return (
    left.targetType === right.targetType && left.targetId === right.targetId
  );
}

/** A write leaves the queue only when it is accepted, refused or replaced. */
export function createWriteQueue<Write extends QueuedWrite>({
  store,
  sendWrite,
  onRefused,
  onFlushed,
}: WriteQueueOptions<Write>): WriteQueue<Write> {
  let lastFlush = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isFlushWaiting = false;
  let isStopped = false;
  const serverErrorCounts = new WeakMap<Write, number>();

  const getWrites = () => getQueuedWrites<Write>(store);

  const getErrorCount = (write: Write) => serverErrorCounts.get(write) ?? 0;

  function scheduleRetry(): void {
    retryTimer = setTimeout(flush, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Returns false when `write` must be sent again later. */
  async function settleWrite(write: Write): Promise<boolean> {
    try {
      await sendWrite(write);
    } catch (error) {
      if (hasErrorStatus(error, 500)) {
        serverErrorCounts.set(write, getErrorCount(write) + 1);
      }
      if (!isRefusal(error)) {
        return false;
      }
      onRefused(write, error);
    }
    return true;
  }

  async function sendWrites(): Promise<void> {
    isFlushWaiting = false;
    clearTimeout(retryTimer);
    const settledWrites: Write[] = [];
    const failedWrites: Write[] = [];
    while (!isStopped) {
      const write = getWrites().find(
        queuedWrite => !failedWrites.includes(queuedWrite),
      );
      if (write === undefined) {
        break;
      }
      const isSettled = await settleWrite(write);
      // After a stop, a newer queue may own the stored entry.
      if (isStopped) {
        return;
      }
      if (!isSettled) {
        failedWrites.push(write);
        if (getErrorCount(write) < MAX_BLOCKING_ERROR_COUNT) {
          break;
        }
        continue;
      }
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      settledWrites.push(write);
      // Compared by identity: a write that replaced this one must stay queued.
      await store.set(
        STORE_ENTRY_NAME,
        getWrites().filter(queuedWrite => queuedWrite !== write),
      );
    }
    if (failedWrites.length > 0 && !isStopped) {
      scheduleRetry();
    }
    if (settledWrites.length > 0 && !isStopped) {
      onFlushed(settledWrites);
    }
  }

  /** At most one flush runs, and at most one waits for it. */
  function flush(): Promise<void> {
    if (!isFlushWaiting) {
      isFlushWaiting = true;
      lastFlush = lastFlush.then(sendWrites);
    }
    return lastFlush;
  }

  return {
    enqueue: async write => {
      const otherWrites = getWrites().filter(
        queuedWrite => !hasSameTarget(queuedWrite, write),
      );
      await store.set(STORE_ENTRY_NAME, [...otherWrites, write]);
      await flush();
    },
    flush,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

import axios, {
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import {createEmitter} from '../utils/emitter';
import {
  ABORTED_CODE,
  ApiError,
  FALLBACK_ERROR_MESSAGE,
  UNREACHABLE_CODE,
} from './apiError';

export const READ_TIMEOUT_MS = 8_000;
const WRITE_TIMEOUT_MS = 15_000;
const NO_TIMEOUT = 0;
/** A reverse proxy answers with these statuses while the API is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface RequestOptions {
  signal?: AbortSignal;
  /** By default 8 s for reads, 15 s for writes and none for uploads. */
  timeoutMs?: number;
  /** Receives the uploaded fraction of the body, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

interface HttpClientConfig {
  baseUrl: string;
  token: string | null;
}

let clientConfig: HttpClientConfig = {baseUrl: '', token: null};

/** Emits, after each request, whether the API answered it. */
export const reachabilityEvents = createEmitter<boolean>();
/** Emits when the API answers 401 to the current token. */
export const tokenRejectionEvents = createEmitter();

export function configureHttpClient(config: HttpClientConfig): void {
  clientConfig = config;
}

/** Sends the request of a generated API function. Rejects with `ApiError`. */
export async function sendRequest<Body>(
  request: AxiosRequestConfig,
  options: RequestOptions = {},
): Promise<Body> {
  const {baseUrl, token} = clientConfig;
  const {onUploadProgress} = options;
  try {
    const response = await axios.request<Body>({
      ...request,
      baseURL: baseUrl,
      headers: {
        ...request.headers,
        ...(token !== null && {Authorization: `Bearer ${token}`}),
      },
      // FastAPI reads a list as `id=1&id=2`, without brackets.
      paramsSerializer: {indexes: null},
      signal: options.signal,
      timeout: options.timeoutMs ?? getDefaultTimeoutMs(request),
      onUploadProgress:
        onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
    });
    reachabilityEvents.emit(true);
    return response.data;
  } catch (cause) {
    const error = convertToApiError(cause);
    if (error.code !== ABORTED_CODE) {
      reachabilityEvents.emit(error.code !== UNREACHABLE_CODE);
    }
    if (error.status === 401 && token && token === clientConfig.token) {
      tokenRejectionEvents.emit();
    }
    throw error;
  }
}

function getDefaultTimeoutMs(request: AxiosRequestConfig): number {
  if (request.data instanceof FormData) {
    return NO_TIMEOUT;
  }
  return request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

function convertToApiError(cause: unknown): ApiError {
  if (isCancel(cause)) {
    return new ApiError({code: ABORTED_CODE, message: 'Cancelled.'});
  }
  const response = isAxiosError(cause) ? cause.response : undefined;
  if (response && hasErrorBody(response)) {
    return new ApiError({...response.data, status: response.status});
  }
  if (response && !GATEWAY_STATUSES.includes(response.status)) {
    return new ApiError({
      code: 'unexpected_response',
      message: FALLBACK_ERROR_MESSAGE,
      status: response.status,
    });
  }
  return new ApiError({
    code: UNREACHABLE_CODE,
    message: 'Can’t reach Setlight. Check your connection and try again.',
  });
}

function hasErrorBody({data}: AxiosResponse): boolean {
  return typeof data?.code === 'string' && typeof data.message === 'string';
}

import type {FakeDevice} from '../fakes/FakeDevice';

export const API_BASE_URL = 'https://api.example.com';

export interface ApiRequest {
  method: string;
  path: string;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  /** The parsed JSON, the `FormData` of an upload, or undefined. */
  body: unknown;
  headers: Headers;
}

/** A JSON body (status 200), null (status 204) or a `Response`. */
type RouteResult = object | null;
type RouteHandler = (request: ApiRequest) => RouteResult | Promise<RouteResult>;

/** Keys are a method and a path pattern, such as `GET /events/:id`. */
export type Routes = Record<string, RouteHandler | RouteResult>;

export function respondWithError(
  status: number,
  error: {code?: string; message?: string; fieldErrors?: object} = {},
): Response {
  return Response.json(
    {code: 'test_error', message: 'Something went wrong.', ...error},
    {status},
  );
}

/** A route handler for an unreachable server. */
export function failToConnect(): never {
  throw new TypeError('Failed to fetch');
}

/** A route handler that keeps the request pending, for loading states. */
export function neverRespond(): Promise<never> {
  return new Promise(() => undefined);
}

const pendingRequestsController = new AbortController();
const pendingRequestsAbortion = waitForAbort(pendingRequestsController.signal);
// A test file that sends no request has no other handler for the rejection.
pendingRequestsAbortion.catch(() => undefined);

/** Fails every pending request. Their timeouts would delay Jest's exit. */
export function abortPendingRequests(): void {
  pendingRequestsController.abort();
}

function matchRoute(
  route: string,
  {method, path}: Pick<ApiRequest, 'method' | 'path'>,
): Record<string, string> | null {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && {...match.groups};
}

async function readBody(request: Request): Promise<unknown> {
  if (request.headers.get('Content-Type')?.startsWith('multipart/')) {
    return request.formData();
  }
  const text = await request.text();
  return text === '' ? undefined : JSON.parse(text);
}

function convertToResponse(result: RouteResult): Response {
  if (result instanceof Response) {
    return result.clone();
  }
  return result ? Response.json(result) : new Response(null, {status: 204});
}

/** Rejects when `signal` aborts, as `fetch` does on a timeout or a cancellation. */
function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

/** Answers the requests that axios sends through `fetch`. A path without a route gets 404. */
export class FakeApi {
  private routes: Routes = {};
  private readonly requests: ApiRequest[] = [];

  constructor(private readonly device: FakeDevice) {}

  /** Adds or replaces routes. */
  setRoutes(routes: Routes): void {
    this.routes = {...this.routes, ...routes};
  }

  /** Returns the received requests that match `route`, oldest first. */
  listRequests(route: string): ApiRequest[] {
    return this.requests.filter(request => matchRoute(route, request));
  }

  async fetch(request: Request): Promise<Response> {
    if (this.device.state.isAirplaneMode) {
      failToConnect();
    }
    return Promise.race([
      this.respond(request),
      waitForAbort(request.signal),
      pendingRequestsAbortion,
    ]);
  }

  private async respond(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const target = {method: request.method, path: url.pathname};
    const exactRoute = `${target.method} ${target.path}`;
    const route = [exactRoute, ...Object.keys(this.routes)].find(
      candidate => candidate in this.routes && matchRoute(candidate, target),
    );
    const apiRequest = {
      ...target,
      params: matchRoute(route ?? exactRoute, target) ?? {},
      query: Object.fromEntries(url.searchParams),
      body: await readBody(request),
      headers: request.headers,
    };
    this.requests.push(apiRequest);
    if (route === undefined) {
      return respondWithError(404, {message: `No route for ${exactRoute}.`});
    }
    const handler = this.routes[route];
    return convertToResponse(
      typeof handler === 'function' ? await handler(apiRequest) : handler,
    );
  }
}

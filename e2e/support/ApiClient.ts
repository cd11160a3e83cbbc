import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {APIRequestContext, APIResponse} from '@playwright/test';

type Query = Record<string, string | number | boolean>;

async function readBody<Body>(response: APIResponse): Promise<Body> {
  const text = await response.text();
  if (!response.ok()) {
    throw new Error(`${response.url()} returned ${response.status()}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** Calls the API as one account, to arrange and inspect data. Throws on an error status. */
export class ApiClient {
  constructor(
    private readonly requestContext: APIRequestContext,
    private readonly token?: string,
  ) {}

  get<Body = any>(apiPath: string, params?: Query): Promise<Body> {
    return this.send(apiPath, {method: 'GET', params});
  }

  post<Body = any>(apiPath: string, data?: object): Promise<Body> {
    return this.send(apiPath, {method: 'POST', data});
  }

  put<Body = any>(apiPath: string, data?: object): Promise<Body> {
    return this.send(apiPath, {method: 'PUT', data});
  }

  patch<Body = any>(apiPath: string, data: object): Promise<Body> {
    return this.send(apiPath, {method: 'PATCH', data});
  }

  delete(apiPath: string): Promise<void> {
    return this.send(apiPath, {method: 'DELETE'});
  }

  uploadMedia(
    kind: string,
    filePath: string,
  ): Promise<{id: string; url: string}> {
    const file = {
      name: path.basename(filePath),
      mimeType: 'application/octet-stream',
      buffer: readFileSync(filePath),
    };
    return this.send('/media', {
      method: 'POST',
      params: {kind},
      multipart: {file},
    });
  }

  private async send<Body>(
    apiPath: string,
    options: Parameters<APIRequestContext['fetch']>[1],
  ): Promise<Body> {
    const response = await this.requestContext.fetch(
      process.env.E2E_API_URL + apiPath,
      {
        ...options,
        headers: this.token ? {Authorization: `Bearer ${this.token}`} : {},
      },
    );
    return readBody(response);
  }
}

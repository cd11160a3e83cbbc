import {randomUUID} from 'node:crypto';
import {expect, type APIRequestContext} from '@playwright/test';

import type {DevSession, ReceivedEmail} from '../../dev/preview/devApi';
import {ApiClient} from './ApiClient';

export interface Account extends DevSession {
  email: string;
  api: ApiClient;
}

/** The accounts of server/dev/demo/accounts.py. */
export type DemoAccountName = 'fan' | 'dj' | 'promoter' | 'moderator';

interface AccountOptions {
  /** False leaves the account at the first onboarding step. */
  isOnboarded?: boolean;
  cityName?: string;
  genreNames?: string[];
  roles?: ('dj' | 'promoter')[];
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** The server's development routes. */
export class TestServer {
  /** Sends no token. */
  readonly api: ApiClient;

  constructor(private readonly requestContext: APIRequestContext) {
    this.api = new ApiClient(requestContext);
  }

  /** Creates an account without follows, by default onboarded in Berlin with Techno. */
  async createAccount({
    isOnboarded = true,
    cityName = 'Berlin',
    genreNames = ['Techno'],
    roles = [],
  }: AccountOptions = {}): Promise<Account> {
    const profile = isOnboarded ? {cityName, genreNames, roles} : undefined;
    return this.createSession(generateEmail(), profile);
  }

  /** Tests of one run share the demo accounts, so use `createAccount` for writes. */
  getDemoAccount(name: DemoAccountName): Promise<Account> {
    return this.createSession(`${name}@example.com`);
  }

  /** Returns the id of a demo DJ, brand or venue by name, or of the soonest upcoming event by title. */
  async getDemoId(
    kind: 'djs' | 'brands' | 'venues' | 'events' | 'genres' | 'cities',
    name: string,
  ): Promise<string> {
    return this.api.get(`/dev/ids/${kind}`, {name});
  }

  /** Returns the newest email to `recipient` whose subject matches, once there is one. */
  async waitForEmail(recipient: string, subject = /./): Promise<ReceivedEmail> {
    const findEmail = async () =>
      (await this.api.get<ReceivedEmail[]>('/dev/emails', {recipient})).find(
        email => subject.test(email.subject),
      );
    await expect.poll(findEmail).toBeDefined();
    return (await findEmail())!;
  }

  private async createSession(
    email: string,
    profile?: object,
  ): Promise<Account> {
    const session = await this.api.post<DevSession>('/dev/sessions', {
      email,
      profile,
    });
    const api = new ApiClient(this.requestContext, session.token);
    return {...session, email, api};
  }
}

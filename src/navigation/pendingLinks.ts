import {millisecondsInDay} from 'date-fns/constants';
import keyBy from 'lodash/keyBy';

import type {Services} from '../services/types';
import type {DeepLink} from './deepLinks';

const STORAGE_KEY = 'pendingLinks';
const MAX_LINK_AGE_MS = millisecondsInDay;

export type PendingLink = DeepLink & {receivedAtMs: number};

/** Keeps the last link to each route. */
export function mergeLinks(links: PendingLink[]): PendingLink[] {
  return Object.values(keyBy(links, link => link.name));
}

/** Omits links older than `MAX_LINK_AGE_MS`. */
export async function readStoredLinks({
  storage,
  clock,
}: Services): Promise<PendingLink[]> {
  const json = await storage.getItem(STORAGE_KEY);
  const links: PendingLink[] = JSON.parse(json ?? '[]');
  const nowMs = clock.getNow().getTime();
  return links.filter(link => nowMs - link.receivedAtMs <= MAX_LINK_AGE_MS);
}

/** Omits a sign-in link, because its token must not reach unencrypted storage. */
export function writeStoredLinks(
  {storage}: Services,
  links: PendingLink[],
): Promise<void> {
  const storedLinks = links.filter(link => link.name !== 'Welcome');
  return storedLinks.length > 0
    ? storage.setItem(STORAGE_KEY, JSON.stringify(storedLinks))
    : storage.removeItem(STORAGE_KEY);
}

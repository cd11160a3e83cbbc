import type {DjNameMatch, OwnDj} from '../../src/api/generated';
import type {LocalFile} from '../../src/services/files';
import {buildDjSummary} from './builders';

export function buildOwnDj(overrides: Partial<OwnDj> = {}): OwnDj {
  return {
    ...buildDjSummary({id: 'dj-1'}),
    bio: '',
    aliases: [],
    photoMediaId: null,
    isRemoved: false,
    liveClipCount: 0,
    trackCount: 0,
    mixCount: 0,
    upcomingEventCount: 0,
    ...overrides,
  };
}

export function buildDjNameMatch(overrides: Partial<DjNameMatch>): DjNameMatch {
  return {
    ...buildDjSummary({isClaimed: false}),
    genreNames: ['Techno'],
    lastEvent: null,
    isExactMatch: false,
    ...overrides,
  };
}

export function buildLocalFile(name: string, sizeBytes = 1000): LocalFile {
  return {uri: `file:///tmp/${name}`, name, mimeType: 'any/any', sizeBytes};
}

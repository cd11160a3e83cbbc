import {useMutation} from '@tanstack/react-query';

import {ApiError} from './apiError';
import {getFlyerReading, startFlyerReading} from './generated';

const POLL_INTERVAL_MS = 700;
const MAX_POLL_COUNT = 90;

interface FlyerLineup {
  /** The known DJs on the flyer, one a line. */
  lineupText: string;
  /** Legible text that matches no DJ: a newcomer, the party or the venue. */
  otherNames: string[];
}

/** Takes the media id of a flyer, and resolves when the worker has read it. */
export function useReadFlyerLineup() {
  return useMutation({mutationFn: readFlyerLineup});
}

async function readFlyerLineup(mediaId: string): Promise<FlyerLineup> {
  let reading = await startFlyerReading({mediaId});
  for (
    let pollCount = 0;
    reading.state === 'pending' && pollCount < MAX_POLL_COUNT;
    pollCount++
  ) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    reading = await getFlyerReading(mediaId);
  }
  if (reading.state !== 'done') {
    throw new ApiError({
      code: 'flyer_unreadable',
      message:
        reading.errorMessage ??
        'Reading the flyer is taking too long. Try again, or type the lineup.',
      status: 422,
    });
  }
  return {
    lineupText: reading.djNames.join('\n'),
    otherNames: reading.otherNames,
  };
}

import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildDjSummary,
  buildPage,
  failToConnect,
  renderScreen,
  respondWithError,
  TEST_TIME,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import type {
  ClaimReview,
  ContentReview,
  DuplicateReview,
  LoggedAction,
  QueueItem,
} from '../../api/generated';
import {ClaimReviewScreen} from './ClaimReviewScreen';
import {ContentReviewScreen} from './ContentReviewScreen';
import {ModerationLogScreen} from './ModerationLogScreen';
import {ModeratorQueueScreen} from './ModeratorQueueScreen';

const account = {
  id: 'user-2',
  displayName: 'Selva',
  email: 'selva@example.com',
  isSuspended: false,
};
const claim: ClaimReview = {
  id: 'claim-1',
  dj: buildDjSummary({name: 'Selva Marr', isClaimed: false}),
  method: 'code',
  code: 'SET-7K4Q-92',
  evidenceUrl: 'https://giglist.example/selvamarr',
  note: '',
  state: 'pending',
  decisionReason: null,
  createdAt: TEST_TIME,
  decidedAt: null,
  claimant: account,
  isOwnClaim: false,
  hasEvidence: false,
  competingClaimCount: 0,
  rejectedClaimCount: 0,
};

function buildDuplicateDj(id: string, isClaimed: boolean) {
  const dj = buildDjSummary({id, name: id, isClaimed});
  return {...dj, genreNames: [], lastEvent: null, eventCount: 2};
}

const duplicate: DuplicateReview = {
  id: 'pair-1',
  basis: 'similar_name',
  firstDj: buildDuplicateDj('Lindquist', false),
  secondDj: buildDuplicateDj('Lindqvist', true),
};

function renderQueue(item: Partial<QueueItem>, routes = {}, services = {}) {
  const emptyItem = {claim: null, report: null, duplicate: null};
  return renderScreen(ModeratorQueueScreen, {
    services,
    routes: {
      'GET /moderation/queue': buildPage([
        {id: 'item-1', createdAt: TEST_TIME, ...emptyItem, ...item},
      ]),
      'GET /moderation/queue/counts': {claim: 1, report: 0, duplicate: 1},
      ...routes,
    },
  });
}

describe('review queue', () => {
  test('an approved claim leaves the queue', async () => {
    const {api} = await renderQueue(
      {claim},
      {'POST /moderation/claims/claim-1/approve': null},
    );
    await pressButton('Approve');
    api.setRoutes({'GET /moderation/queue': buildPage([])});

    await pressButton('Approve claim');

    expect(await screen.findByText('All clear')).toBeOnTheScreen();
    expect(
      api.listRequests('POST /moderation/claims/claim-1/approve'),
    ).toHaveLength(1);
  });

  test('a rejection needs a reason', async () => {
    const {api} = await renderQueue({claim});

    await pressButton('Reject');
    await pressButton('Reject claim');

    expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
    expect(api.listRequests('POST /moderation/claims/:id/reject')).toEqual([]);
  });

  test('a refusal is shown and keeps the typed reason', async () => {
    const message = 'This claim has already been approved.';
    await renderQueue(
      {claim},
      {
        'POST /moderation/claims/:id/reject': respondWithError(409, {
          code: 'claim_decided',
          message,
        }),
      },
    );
    await pressButton('Reject');
    await fireEvent.changeText(
      await screen.findByLabelText('Reason'),
      'No code.',
    );

    await pressButton('Reject claim');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No code.');
  });

  test('the reason of a failed decision is kept across a restart', async () => {
    const routes = {'POST /moderation/claims/:id/reject': failToConnect};
    const {services} = await renderQueue({claim}, routes);
    await pressButton('Reject');
    await fireEvent.changeText(
      await screen.findByLabelText('Reason'),
      'No code.',
    );
    await pressButton('Reject claim');
    await screen.findByRole('button', {name: 'Retry'});
    await screen.unmount();
    await renderQueue({claim}, routes, services);

    await pressButton('Reject');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(
      'No code.',
    );
  });

  test('a moderator’s own claim has no decision buttons', async () => {
    await renderQueue({claim: {...claim, isOwnClaim: true}});

    expect(await screen.findByText(/Another moderator/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
  });

  test('the claimed page is preselected for keeping', async () => {
    await renderQueue({duplicate});

    expect(
      await screen.findByRole('radio', {name: /Keep Lindqvist/}),
    ).toBeChecked();
  });

  test('a merge keeps the selected page', async () => {
    const {api} = await renderQueue(
      {duplicate},
      {'POST /moderation/djs/merge': null},
    );
    await fireEvent.press(
      await screen.findByRole('radio', {name: /Keep Lindquist/}),
    );

    await pressButton('Merge');
    await pressButton('Merge pages');

    await waitFor(() =>
      expect(api.listRequests('POST /moderation/djs/merge')).toMatchObject([
        {body: {keptDjId: 'Lindquist', mergedDjId: 'Lindqvist'}},
      ]),
    );
  });
});

describe('log', () => {
  const suspension: LoggedAction = {
    id: 'action-1',
    kind: 'suspend_account',
    moderatorName: 'Mo',
    targetType: null,
    targetId: null,
    targetName: null,
    account,
    reason: 'Spam.',
    createdAt: TEST_TIME,
    isUndone: false,
  };
  const removedClip: ContentReview = {
    targetType: 'clip',
    targetId: 'clip-1',
    name: 'Selva Marr',
    text: '',
    imageUrl: null,
    videoUrl: 'https://api.example.com/review/video.mp4',
    isRemoved: true,
    owner: account,
    reportCount: 0,
    latestReports: [],
  };

  test('a suspended account is reinstated with a preset reason', async () => {
    const route = 'POST /moderation/accounts/user-2/reinstate';
    const {api} = await renderScreen(ModerationLogScreen, {
      routes: {
        'GET /moderation/actions': buildPage([suspension]),
        [route]: null,
      },
    });

    await pressButton('Reinstate');
    await fireEvent.press(
      await screen.findByRole('checkbox', {name: 'Appeal'}),
    );
    await pressButton('Reinstate account');

    await waitFor(() =>
      expect(api.listRequests(route)).toMatchObject([
        {body: {reason: 'The appeal was upheld.'}},
      ]),
    );
  });

  test('a removed clip can be played before it is restored', async () => {
    const removal: LoggedAction = {
      ...suspension,
      kind: 'remove_content',
      targetType: removedClip.targetType,
      targetId: removedClip.targetId,
      targetName: removedClip.name,
    };
    await renderScreen(ModerationLogScreen, {
      screens: {ContentReview: ContentReviewScreen},
      routes: {
        'GET /moderation/actions': buildPage([removal]),
        'GET /moderation/content/clip/clip-1': removedClip,
      },
    });

    await pressButton('View clip');
    await pressButton('Play clip');

    expect(screen.getByTestId('video')).toHaveProp('uri', removedClip.videoUrl);
  });
});

test('the review of a withdrawn claim says that no decision is needed', async () => {
  await renderScreen(ClaimReviewScreen, {
    params: {claimId: claim.id},
    routes: {
      'GET /moderation/claims/:id': respondWithError(404, {
        code: 'not_found',
        message: 'Not found',
      }),
    },
  });

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

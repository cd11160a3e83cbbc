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
  DuplicateReview,
  LoggedAction,
  QueueItem,
} from '../../api/generated';
import {SafetyMenuButton} from '../../components/safety/SafetyMenuButton';
import {BlockedAccountsScreen} from './BlockedAccountsScreen';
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

test('the log reinstates a suspended account with a preset reason', async () => {
  const route = 'POST /moderation/accounts/user-2/reinstate';
  const entry: LoggedAction = {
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
  const {api} = await renderScreen(ModerationLogScreen, {
    routes: {'GET /moderation/actions': buildPage([entry]), [route]: null},
  });

  await pressButton('Reinstate');
  await fireEvent.press(await screen.findByRole('checkbox', {name: 'Appeal'}));
  await pressButton('Reinstate account');

  await waitFor(() =>
    expect(api.listRequests(route)).toMatchObject([
      {body: {reason: 'The appeal was upheld.'}},
    ]),
  );
});

describe('reporting and blocking', () => {
  function renderMenu(hasOwner: boolean, services = {}) {
    return renderScreen(
      () => (
        <SafetyMenuButton
          targetType="dj"
          targetId="dj-1"
          name="Nova"
          hasOwner={hasOwner}
        />
      ),
      {
        services,
        routes: {'POST /blocks': null, 'POST /reports': failToConnect},
      },
    );
  }

  async function openReportSheet() {
    await pressButton('More options');
    await fireEvent.press(await screen.findByText('Report page'));
  }

  test('a failed report is kept across a restart', async () => {
    const {services} = await renderMenu(false);
    await openReportSheet();
    await fireEvent.press(
      await screen.findByRole('radio', {name: 'Duplicate'}),
    );
    await pressButton('Send report');
    await screen.findByRole('button', {name: 'Retry'});
    await screen.unmount();
    await renderMenu(false, services);

    await openReportSheet();

    expect(await screen.findByRole('radio', {name: 'Duplicate'})).toBeChecked();
  });

  test('the menu blocks the owner after a confirmation', async () => {
    const {api} = await renderMenu(true);

    await pressButton('More options');
    await fireEvent.press(await screen.findByText('Block Nova'));
    await pressButton('Block');

    await waitFor(() =>
      expect(api.listRequests('POST /blocks')).toMatchObject([
        {body: {targetType: 'dj', targetId: 'dj-1'}},
      ]),
    );
  });

  test('content without an owner can only be reported', async () => {
    await renderMenu(false);

    await pressButton('More options');

    expect(await screen.findByText('Report page')).toBeOnTheScreen();
    expect(screen.queryByText('Block Nova')).toBeNull();
  });

  test('an unblocked account leaves the list', async () => {
    const block = {
      id: 'block-1',
      targetType: 'dj',
      targetName: 'Nova',
      createdAt: TEST_TIME,
    };
    const {api} = await renderScreen(BlockedAccountsScreen, {
      routes: {
        'GET /blocks': buildPage([block]),
        'DELETE /blocks/block-1': null,
      },
    });
    await screen.findByText('Nova');
    api.setRoutes({'GET /blocks': buildPage([])});

    await pressButton('Unblock Nova');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    expect(api.listRequests('DELETE /blocks/block-1')).toHaveLength(1);
  });
});

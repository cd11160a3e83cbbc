import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildDjSummary,
  buildUser,
  failToConnect,
  renderScreen,
  TEST_TIME,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import type {ClaimDetail} from '../../api/generated';
import {ClaimDjScreen} from './ClaimDjScreen';
import {ClaimStatusScreen} from './ClaimStatusScreen';

const CODE = 'SET-7K4Q-92';
const LINK_LABEL = '2. Link to where you posted it';
const dj = buildDjSummary({name: 'Selva Marr', isClaimed: false});
const pendingClaim: ClaimDetail = {
  id: 'claim-1',
  dj,
  method: 'code',
  code: CODE,
  evidenceUrl: 'https://giglist.example/selvamarr',
  note: '',
  state: 'pending',
  decisionReason: null,
  createdAt: TEST_TIME,
  decidedAt: null,
};

async function submitLink(link: string) {
  await fireEvent.changeText(await screen.findByLabelText(LINK_LABEL), link);
  await pressButton('Send claim');
}

function renderForm({routes = {}, user = buildUser(), services = {}} = {}) {
  return renderScreen(ClaimDjScreen, {
    user,
    services,
    params: {djId: dj.id},
    routes: {
      'GET /djs/:id': dj,
      'POST /claims/code': {code: CODE},
      'POST /claims': pendingClaim,
      ...routes,
    },
  });
}

function renderStatus(overrides: Partial<ClaimDetail> = {}) {
  return renderScreen(ClaimStatusScreen, {
    params: {claimId: pendingClaim.id},
    routes: {
      'GET /claims/:id': {...pendingClaim, ...overrides},
      'DELETE /claims/:id': null,
    },
  });
}

describe('claim form', () => {
  test('pressing the code copies it', async () => {
    const {device} = await renderForm();

    await pressButton(`Copy code ${CODE}`);

    expect(device.state.clipboardText).toBe(CODE);
  });

  test('a sent claim opens its status', async () => {
    const {navigations} = await renderForm();

    await submitLink('https://giglist.example/selvamarr');

    await waitFor(() =>
      expect(navigations).toMatchObject([{name: 'ClaimStatus'}]),
    );
  });

  test('a link without a scheme is sent as https', async () => {
    const {api} = await renderForm();

    await submitLink(' giglist.example/selvamarr ');

    await waitFor(() =>
      expect(api.listRequests('POST /claims')).toMatchObject([
        {
          body: {
            method: 'code',
            evidenceUrl: 'https://giglist.example/selvamarr',
          },
        },
      ]),
    );
  });

  test('a handle is refused before any request', async () => {
    const {api} = await renderForm();

    await submitLink('@selvamarr');

    expect(await screen.findByText(/Enter the https link/)).toBeOnTheScreen();
    expect(api.listRequests('POST /claims')).toEqual([]);
  });

  test('the evidence method needs an image', async () => {
    await renderForm();

    await fireEvent.press(
      await screen.findByRole('radio', {name: 'Send evidence'}),
    );
    await pressButton('Send claim');

    expect(
      await screen.findByText('Add a photo or screenshot.'),
    ).toBeOnTheScreen();
  });

  test('a failed request keeps the link across a restart', async () => {
    const {services} = await renderForm({
      routes: {'POST /claims': failToConnect},
    });
    await submitLink('giglist.example/selvamarr');
    await screen.findByRole('button', {name: 'Retry'});
    await screen.unmount();

    await renderForm({services});

    expect(await screen.findByLabelText(LINK_LABEL)).toHaveDisplayValue(
      'giglist.example/selvamarr',
    );
  });

  test('a failed claim is reported as not sent', async () => {
    await renderForm({routes: {'POST /claims': failToConnect}});

    await submitLink('giglist.example/selvamarr');

    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  });

  test('an account that owns a page is sent to DJ Studio', async () => {
    const {navigations} = await renderForm({
      user: buildUser({djId: 'dj-own'}),
    });

    await pressButton('Open DJ Studio');

    expect(navigations).toMatchObject([{name: 'DjStudio'}]);
  });
});

describe('claim status', () => {
  test('a pending claim shows its time in the home city’s zone', async () => {
    await renderStatus();

    expect(await screen.findByText('Fri 15 Jan, 20:00')).toBeOnTheScreen();
  });

  test('a pending claim shows its code', async () => {
    await renderStatus();

    expect(await screen.findByText(CODE)).toBeOnTheScreen();
  });

  test('a rejected claim shows the reason', async () => {
    await renderStatus({
      state: 'rejected',
      decidedAt: TEST_TIME,
      decisionReason: 'We couldn’t find the code.',
    });

    expect(
      await screen.findByText('We couldn’t find the code.'),
    ).toBeOnTheScreen();
  });

  test('a rejected claim offers a new claim', async () => {
    const {navigations} = await renderStatus({
      state: 'rejected',
      decidedAt: TEST_TIME,
    });

    await pressButton('Send a new claim');

    expect(navigations).toMatchObject([{name: 'ClaimDj'}]);
  });

  test('a rejected claim on a claimed page cannot be resubmitted', async () => {
    await renderStatus({
      state: 'rejected',
      decidedAt: TEST_TIME,
      dj: {...dj, isClaimed: true},
    });

    expect(
      await screen.findByRole('button', {name: 'View DJ page'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Send a new claim'})).toBeNull();
  });

  test('a revoked creator sees the reason without a proof step', async () => {
    await renderStatus({
      method: 'created',
      code: null,
      evidenceUrl: null,
      state: 'revoked',
      decidedAt: TEST_TIME,
      decisionReason: 'This page belongs to someone else.',
    });

    await screen.findByText('This page belongs to someone else.');

    expect(screen.getByText('Page created')).toBeOnTheScreen();
    expect(screen.queryByText('Evidence uploaded')).toBeNull();
  });

  test('withdrawing deletes the claim and goes back', async () => {
    const {api, getCurrentRouteName} = await renderStatus();

    await pressButton('Withdraw claim');
    await pressButton('Withdraw');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
    expect(api.listRequests('DELETE /claims/:id')).toHaveLength(1);
  });
});

test('a pending claim asks for the notification permission', async () => {
  const {device} = await renderScreen(ClaimStatusScreen, {
    params: {claimId: pendingClaim.id},
    routes: {'GET /claims/:id': pendingClaim},
    device: {notificationPermission: 'denied'},
  });

  await waitFor(() =>
    expect(device.state.notificationPermission).toBe('granted'),
  );
});

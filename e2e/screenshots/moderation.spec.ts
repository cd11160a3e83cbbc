import type {QueueItem} from '../../src/api/generated';
import {createDjAccount, postClip} from '../support/djStudio';
import {expect, test} from '../support/fixtures';
import {LONG_DJ_NAME} from '../support/longContent';
import {clickButton, getButton, openFromProfile} from '../support/navigation';
import {captureState, EMPTY_PAGE} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

const LONG_EMAIL = 'wolfgang.schlegelsteinhausen@nachtleben.example.com';
const LONG_DJ = {name: LONG_DJ_NAME, photoThumbUrl: null};

/** Gives `item` long names and no artwork. */
function createLongItem({
  claim,
  report,
  duplicate,
  ...item
}: QueueItem): QueueItem {
  return {
    ...item,
    claim: claim && {
      ...claim,
      dj: {...claim.dj, ...LONG_DJ},
      claimant: {...claim.claimant, email: LONG_EMAIL},
      note: 'I changed my artist name last spring. '.repeat(4),
      competingClaimCount: 2,
    },
    report: report && {...report, name: LONG_DJ_NAME, imageUrl: null},
    duplicate: duplicate && {
      ...duplicate,
      firstDj: {...duplicate.firstDj, ...LONG_DJ},
    },
  };
}

test('review queue', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  await expect(getButton(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'moderation/queue');

  await clickButton(page, 'View image');
  await expect(page.getByLabel('Uploaded evidence')).toBeVisible();
  await captureScreen(page, 'moderation/claim-review');

  await clickButton(page, 'Reject');
  await clickButton(page, 'Reject claim');
  await captureState(page, 'reason-invalid', 'Give a reason.');
  await page.getByRole('checkbox', {name: 'Not enough'}).click();
  await captureScreen(page, 'moderation/reason-sheet');
  await phone.failRequests(/\/reject$/);
  await clickButton(page, 'Reject claim');
  await captureState(page, 'reason-failed', 'Something went wrong');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');

  await page.getByRole('radio', {name: /^Duplicates/}).click();
  await expect(getButton(page, 'Merge')).toBeVisible();
  await captureScreen(page, 'moderation/duplicates');
  await clickButton(page, 'Merge');
  await captureState(page, 'merge-sheet', 'Merge into');
  await clickButton(page, 'Cancel');

  await page.getByRole('radio', {name: /^Reports/}).click();
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'moderation/reports');

  await clickButton(page, /open report/);
  await expect(getButton(page, 'Play clip')).toBeVisible();
  await captureScreen(page, 'moderation/content-review');
});

test('review queue with long names', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('moderator');
  for (const kind of ['claim', 'report', 'duplicate']) {
    const {items} = await account.api.get('/moderation/queue', {kind});
    await phone.stubRequests('/moderation/queue', {
      ...EMPTY_PAGE,
      items: [createLongItem(items[0])],
    });
    await phone.launch({account});
    await openFromProfile(page, 'Moderator queue');
    await captureState(page, `moderator-queue-long-${kind}`, LONG_DJ_NAME);
  }
});

test('log and removed content', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('moderator');
  const clipId = await postClip(await createDjAccount(server, 'Edda Marwick'));
  const clipPath = `/moderation/content/clip/${clipId}`;
  const body = {reason: 'Used without permission.'};
  await account.api.post(`${clipPath}/remove`, body);
  await account.api.post(`${clipPath}/restore`, body);
  await account.api.post(`${clipPath}/remove`, body);
  await phone.launch({account});
  await openFromProfile(page, 'Moderator queue');
  await clickButton(page, 'Moderation log');
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'moderation/log');

  await clickButton(page, 'View clip');
  await expect(getButton(page, 'Play clip')).toBeVisible();
  await captureScreen(page, 'moderation/removed-clip');

  await clickButton(page, 'Back');
  await phone.failRequests(clipPath, 404);
  await clickButton(page, 'View clip');
  await captureState(page, 'content-review-not-found', 'Nothing to review');
});

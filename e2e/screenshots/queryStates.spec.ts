import {test} from '../support/fixtures';
import {getButton} from '../support/navigation';
import {
  captureQueryStates,
  captureState,
  type QueryScreen,
} from '../support/queryStates';
import type {DemoAccountName} from '../support/TestServer';

interface ScreenRow extends QueryScreen {
  /** The demo item whose deep link launches the app. */
  link?: ['djs' | 'brands' | 'events', string];
  tabName?: string;
  /** The buttons that lead to the screen, in order. */
  buttonNames?: (string | RegExp)[];
  /** The text that the screen shows for `EMPTY_PAGE`. */
  emptyText?: string;
}

const EMPTY_PAGE = {items: [], nextCursor: null, totalCount: 0};
const DJ_STUDIO = ['Profile', /DJ Studio/];
const PROMOTER_STUDIO = ['Profile', /Promoter Studio/];
const MODERATOR_QUEUE = ['Profile', /Moderator queue/];

const SCREENS_BY_ACCOUNT: Record<DemoAccountName, ScreenRow[]> = {
  fan: [
    {name: 'feed', apiPath: '/feed', emptyText: 'Follow DJs to fill your feed'},
    {
      name: 'events',
      apiPath: '/events',
      tabName: 'Events',
      emptyText: 'No events listed yet',
    },
    {
      name: 'saved',
      apiPath: '/saved',
      tabName: 'Saved',
      emptyText: 'No nights lined up',
    },
    {
      name: 'inbox',
      apiPath: '/notifications',
      buttonNames: [/^Notifications/],
      emptyText: 'Nothing yet',
    },
    {name: 'launch', apiPath: '/me', hasOfflineBanner: false},
    {name: 'dj', apiPath: /^\/djs\/[\da-f-]{36}$/, link: ['djs', 'Madra Vey']},
    {
      name: 'brand',
      apiPath: /^\/brands\/[^/]+$/,
      link: ['brands', 'Madhouse Nights'],
    },
    {
      name: 'venue',
      apiPath: /^\/venues\/[^/]+$/,
      link: ['events', 'Hollow Frequencies'],
      buttonNames: [/^Kesselwerk/],
    },
    {
      name: 'genre',
      apiPath: '/djs/suggestions',
      tabName: 'Search',
      buttonNames: ['Techno'],
      emptyText: 'No DJs yet',
    },
    {
      name: 'search-suggestions',
      apiPath: '/djs/suggestions',
      tabName: 'Search',
      hasOfflineBanner: false,
    },
    {
      name: 'notification-settings',
      apiPath: '/me/notification-settings',
      buttonNames: [/^Notifications/, 'Notification settings'],
    },
    {
      name: 'following',
      apiPath: '/follows/djs',
      buttonNames: ['Profile', /Following/],
    },
    {
      name: 'discover',
      apiPath: '/djs/suggestions',
      buttonNames: ['Profile', /Following/, 'Discover DJs'],
      emptyText: 'No DJs to suggest yet',
    },
    {
      name: 'calendar',
      apiPath: '/me/calendar-feed',
      buttonNames: ['Profile', /Calendar subscription/],
    },
    {
      name: 'edit-genres',
      apiPath: '/genres',
      buttonNames: ['Profile', /Genres/],
      hasOfflineBanner: false,
    },
    {
      name: 'city-picker',
      apiPath: '/cities',
      buttonNames: ['Profile', /Home city/],
      hasOfflineBanner: false,
    },
    {
      name: 'blocked-accounts',
      apiPath: '/blocks',
      buttonNames: ['Profile', /Blocked accounts/],
      emptyText: 'Nobody is blocked',
    },
  ],
  dj: [
    {
      name: 'studio-tracks',
      apiPath: /^\/djs\/[^/]+\/previews$/,
      buttonNames: [...DJ_STUDIO, /Track previews/],
    },
    {
      name: 'studio-mixes',
      apiPath: /^\/djs\/[^/]+\/mixes$/,
      buttonNames: [...DJ_STUDIO, /Mixes/],
      emptyText: 'No mixes yet',
    },
    {
      name: 'join-lineup',
      apiPath: /\/joinable-events$/,
      buttonNames: [...DJ_STUDIO, 'Join a lineup'],
    },
    {
      name: 'flag-duplicate',
      apiPath: '/djs',
      buttonNames: [...DJ_STUDIO, 'Flag a duplicate page'],
      hasOfflineBanner: false,
    },
  ],
  promoter: [
    {
      name: 'promoter-studio',
      apiPath: '/me/events',
      buttonNames: PROMOTER_STUDIO,
      emptyText: 'Nothing coming up',
    },
    {
      name: 'managed-event',
      apiPath: /^\/me\/events\/[^/]+$/,
      buttonNames: [...PROMOTER_STUDIO, /1 request/],
    },
    {
      name: 'brand-editor',
      apiPath: /^\/brands\/[^/]+$/,
      buttonNames: [...PROMOTER_STUDIO, /Madhouse Nights.*Party series/],
      hasOfflineBanner: false,
    },
  ],
  moderator: [
    {
      name: 'moderator-queue',
      apiPath: '/moderation/queue',
      buttonNames: MODERATOR_QUEUE,
      emptyText: 'All clear',
    },
    {
      name: 'claim-review',
      apiPath: /^\/moderation\/claims\/[^/]+$/,
      buttonNames: [...MODERATOR_QUEUE, 'View image'],
    },
    {
      name: 'moderation-log',
      apiPath: '/moderation/actions',
      buttonNames: [...MODERATOR_QUEUE, 'Moderation log'],
      emptyText: 'No decisions yet',
    },
  ],
};

// Without the skeleton's animation, the layout is stable after a few frames.
test.use({contextOptions: {reducedMotion: 'reduce'}});

for (const accountName of ['dj', 'promoter', 'moderator', 'fan'] as const) {
  for (const screen of SCREENS_BY_ACCOUNT[accountName]) {
    test(screen.name, async ({page, phone, server}) => {
      const {
        name,
        apiPath,
        link,
        tabName,
        buttonNames = [],
        emptyText,
      } = screen;

      async function openScreen() {
        await phone.launch({
          account: await server.getDemoAccount(accountName),
          link:
            link && `setlight://${link[0]}/${await server.getDemoId(...link)}`,
        });
        if (tabName) {
          await page.getByRole('tab', {name: tabName}).click();
        }
        for (const buttonName of buttonNames) {
          await getButton(page, buttonName).click();
        }
      }

      await captureQueryStates({page, phone}, screen, openScreen);
      if (emptyText) {
        await phone.stubRequests(apiPath, EMPTY_PAGE);
        await openScreen();
        await captureState(page, `${name}-empty`, emptyText);
      }
    });
  }
}

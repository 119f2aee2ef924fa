import type { LinkingOptions } from '@react-navigation/native';
import { isMatch } from 'date-fns/isMatch';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

import type { NightDate } from '@/domain/time/types';
import type { Services } from '@/services/services';

import type { RootStackParams } from './routes';

/** A link's date is dropped unless it is a real date of this century. */
function parseNightDate(text: string): NightDate | undefined {
  return /^20\d\d-\d\d-\d\d$/.test(text) && isMatch(text, 'yyyy-MM-dd') ? text : undefined;
}

const nightParams = { parse: { nightDate: parseNightDate } };
const nightVisionParser = { isNightVision: (text: string) => text === 'true' };

const SCHEME_PREFIX = 'duskline://';

const createAppUrl = (path: string): string => SCHEME_PREFIX + path.slice(1);

/** Maps `duskline://` links and notification taps to routes. A linked screen opens above the tabs, so Back always leads somewhere. */
export function createLinking({ notifications }: Services): LinkingOptions<RootStackParams> {
  return {
    prefixes: [createURL('/'), SCHEME_PREFIX],
    getInitialURL() {
      const launchPath = notifications.takeLaunchPath();
      const launchUrl = launchPath === null ? getLinkingURL() : createAppUrl(launchPath);
      // A new start after a crash must not open the link that caused it.
      clearInitialURL();
      return launchUrl;
    },
    subscribe(listener) {
      const linkSubscription = addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromTaps = notifications.subscribeToTaps((path) => listener(createAppUrl(path)));
      return () => {
        linkSubscription.remove();
        unsubscribeFromTaps();
      };
    },
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Tonight: '',
            Browse: {
              initialRouteName: 'Countries',
              screens: { Countries: 'browse', Country: 'browse/:countryCode' },
            },
            Map: 'map',
            Saved: 'saved',
            Journal: 'journal',
          },
        },
        Origin: 'origin',
        Place: { path: 'place/:placeId', ...nightParams },
        YearPlan: 'place/:placeId/year',
        Night: { path: 'place/:placeId/night/:nightDate', ...nightParams },
        Field: 'place/:placeId/field',
        SkyChart: {
          path: 'place/:placeId/sky',
          parse: {
            ...nightParams.parse,
            ...nightVisionParser,
            timeMs: (text: string) => Number(text) || undefined,
          },
        },
        // Only the map passes `coordinates`; in a link it would be a string.
        AddSpot: { path: 'saved/add', parse: { coordinates: () => undefined } },
        JournalEditor: { path: 'journal/entry', parse: { ...nightParams.parse, ...nightVisionParser } },
        Settings: 'settings',
        RedScreenGuide: 'settings/red-screen',
        ScoreGuide: 'settings/score',
        Privacy: 'settings/privacy',
        DataSources: 'settings/sources',
        Backup: 'settings/backup',
      },
    },
  };
}

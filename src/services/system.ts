import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Linking, PixelRatio, Share } from 'react-native';

export interface SystemPreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  usesMiles: boolean;
  usesFahrenheit: boolean;
  /** Null when the system leaves it to the locale. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  timeZone: string;
  fontScale: number;
}

export interface SystemService {
  getPreferences(): SystemPreferences;
  createId(): string;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Speaks `message` when a screen reader is on. */
  announce(message: string): void;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(message: string): Promise<void>;
}

export const deviceSystem: SystemService = {
  getPreferences() {
    const locales = getLocales();
    const [locale] = locales;
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      usesMiles: locale.measurementSystem === 'us' || locale.measurementSystem === 'uk',
      usesFahrenheit: locale.temperatureUnit === 'fahrenheit',
      uses24HourClock: calendar.uses24hourClock,
      firstWeekday: (calendar.firstWeekday ?? 1) - 1,
      timeZone: calendar.timeZone ?? 'UTC',
      fontScale: PixelRatio.getFontScale(),
    };
  },
  createId: randomUUID,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  openUrl: async (url) => void (await Linking.openURL(url)),
  openSettings: () => Linking.openSettings(),
  shareText: async (message) => void (await Share.share({ message })),
};

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinates } from '@/domain/place';
import type { NightDate } from '@/domain/time/types';

export type BrowseStackParams = {
  Countries: undefined;
  Country: { countryCode: string };
};

export type TabParams = {
  Tonight: undefined;
  Browse: NavigatorScreenParams<BrowseStackParams> | undefined;
  Map: undefined;
  Saved: undefined;
  Journal: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Origin: { problem?: 'denied' | 'unavailable' } | undefined;
  Place: { placeId: string; nightDate?: NightDate };
  YearPlan: { placeId: string };
  Night: { placeId: string; nightDate: NightDate };
  Field: { placeId: string };
  SkyChart: {
    placeId: string;
    nightDate?: NightDate;
    targetId?: string;
    timeMs?: number;
    isNightVision?: boolean;
  };
  AddSpot: { coordinates?: Coordinates } | undefined;
  JournalEditor:
    { entryId?: string; placeId?: string; nightDate?: NightDate; isNightVision?: boolean } | undefined;
  Settings: undefined;
  RedScreenGuide: undefined;
  ScoreGuide: undefined;
  Privacy: undefined;
  DataSources: undefined;
  Backup: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Route
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}

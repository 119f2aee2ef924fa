import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowPanel } from '@/components/Panel';
import { RadiusSlider } from '@/components/RadiusSlider';
import { Section } from '@/components/Section';
import { type Language, LANGUAGES } from '@/domain/language';
import { describePlaceName } from '@/i18n/placeText';
import { useLocalizer } from '@/state/RuntimeContext';
import { useSavedPlaces } from '@/state/usePlaces';
import { SPACING } from '@/theme/metrics';

import { SettingRow } from './SettingRow';

const UNIT_SYSTEMS = ['system', 'metric', 'imperial'] as const;

/** Each language under its own name, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  ja: '日本語',
};

export function PlanningSection(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const savedPlaces = useSavedPlaces();
  return (
    <Section title={t('settings.planning')}>
      <RowPanel>
        <View style={styles.radius}>
          <RadiusSlider />
        </View>
        <SettingRow
          setting="homePlaceId"
          icon="home-outline"
          title={t('settings.home.title')}
          hint={t('settings.home.hint')}
          choices={[
            { value: null, label: t('settings.home.origin') },
            ...savedPlaces.map(({ place }) => ({
              value: place.id,
              label: describePlaceName(localizer, place),
            })),
          ]}
        />
        <SettingRow
          setting="units"
          icon="speedometer-outline"
          title={t('settings.units.title')}
          choices={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        />
        <SettingRow
          setting="language"
          icon="language-outline"
          title={t('settings.language.title')}
          choices={[
            { value: 'system', label: t('settings.language.system') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
        />
      </RowPanel>
    </Section>
  );
}

const styles = StyleSheet.create({ radius: { paddingTop: SPACING.md } });

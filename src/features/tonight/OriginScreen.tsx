import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { PlaceSearchResults } from '@/components/PlaceSearchResults';
import { RadiusSlider } from '@/components/RadiusSlider';
import { BackBar } from '@/components/screen/BackBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { Text } from '@/components/Text';
import { SearchField } from '@/components/TextField';
import { useFailureToast } from '@/components/Toast';
import type { RootScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { useOrigin } from '@/state/usePlaces';

import { useLocateAction } from './useLocateAction';

/** Chooses where Tonight searches from, and how far. */
export function OriginScreen({ navigation, route }: RootScreenProps<'Origin'>): ReactElement {
  const { t } = useTranslation();
  const { origin, services } = useRuntime();
  const hasOrigin = useOrigin() !== null;
  const reportFailure = useFailureToast();
  const [query, setQuery] = useState('');
  const problem = route.params?.problem;
  const locateAction = useLocateAction((outcome) =>
    outcome === 'located' ? navigation.goBack() : navigation.setParams({ problem: outcome }),
  );
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: () => reportFailure(services.system.openSettings()),
  };

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('origin.title')} />
      <SearchField
        label={t('common.search.label')}
        value={query}
        onChangeText={setQuery}
        autoFocus={!hasOrigin}
      />
      <PlaceSearchResults
        query={query}
        onSelect={(place) => reportFailure(origin.selectPlace(place).then(navigation.goBack))}
      />
      {query.trim() === '' && (
        <>
          {problem && (
            <Notice
              icon="navigate-outline"
              isWarning
              message={t(`origin.${problem}`)}
              action={settingsAction}
            />
          )}
          <Button variant="secondary" icon="navigate" {...locateAction} />
          <Panel>
            <RadiusSlider />
            <Text variant="caption" tone="textMuted">
              {t('origin.hint')}
            </Text>
          </Panel>
        </>
      )}
    </Screen>
  );
}

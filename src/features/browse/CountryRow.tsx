import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Country } from '@/data/catalog/catalog';
import type { BrowseStackParams } from '@/navigation/routes';
import { useLocalizer } from '@/state/RuntimeContext';

export function CountryRow({ country, icon }: { country: Country; icon?: IconName }): ReactElement {
  const { t, language } = useLocalizer();
  const navigation = useNavigation<NativeStackNavigationProp<BrowseStackParams>>();
  const { code, names, parkCount } = country;
  return (
    <ListRow
      testID="country-row"
      icon={icon}
      title={names[language]}
      value={parkCount > 0 ? t('browse.placeCount', { count: parkCount }) : t('browse.townsOnly')}
      onPress={() => navigation.navigate('Country', { countryCode: code })}
    />
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CountriesScreen } from '@/features/browse/CountriesScreen';
import { CountryScreen } from '@/features/browse/CountryScreen';

import type { BrowseStackParams } from './routes';
import { useStackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<BrowseStackParams>();

export function BrowseNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Countries" component={CountriesScreen} />
      <Stack.Screen name="Country" component={CountryScreen} />
    </Stack.Navigator>
  );
}

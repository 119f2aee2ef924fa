import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '@/components/screen/ThemeProvider';
import { ToastProvider } from '@/components/Toast';
import type { Runtime } from '@/state/runtime';
import { RuntimeProvider } from '@/state/RuntimeProvider';

const Stack = createNativeStackNavigator();

/** Renders one screen or component inside the app's providers and a navigator, with `params` as its route's. */
export function renderScreen<Props>(runtime: Runtime, component: ComponentType<Props>, params?: object) {
  return render(
    <GestureHandlerRootView>
      <RuntimeProvider runtime={runtime}>
        <ThemeProvider>
          <ToastProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test" component={component as ComponentType} initialParams={params} />
              </Stack.Navigator>
            </NavigationContainer>
          </ToastProvider>
        </ThemeProvider>
      </RuntimeProvider>
    </GestureHandlerRootView>,
  );
}

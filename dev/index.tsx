import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type * as WidgetLayouts from '@/features/widgets/layouts';
import type * as DeviceServices from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { refreshInBackground } from '@/state/outputSync';

import { createBrowserServices } from './browserServices';
import { DevPanel } from './DevPanel';
import { preserveCoveredScreenLayout } from './standIns/coveredScreens';
import { applyDevControls } from './standIns/overrides';
import { applyInitialSettings, exposeTestHandle } from './testHandle';

function createRuntimeServices(): Omit<Services, 'dataApi'> {
  if (Platform.OS === 'web') return createBrowserServices();
  // Required on demand, because some native modules throw when a browser evaluates them.
  /* eslint-disable @typescript-eslint/no-require-imports */
  const { WIDGET_LAYOUTS } = require('@/features/widgets/layouts') as typeof WidgetLayouts;
  const { createDeviceServices } = require('@/services/deviceServices') as typeof DeviceServices;
  /* eslint-enable @typescript-eslint/no-require-imports */
  return createDeviceServices(WIDGET_LAYOUTS);
}

const services = applyDevControls(createRuntimeServices());

const settingsApplied = applyInitialSettings(services);

function DevApp(): ReactElement {
  use(settingsApplied);
  return (
    <App services={services}>
      <DevPanel />
    </App>
  );
}

services.widgets.registerRedrawHandler(() => refreshInBackground(services));
if (Platform.OS === 'web') preserveCoveredScreenLayout();
exposeTestHandle(services);
registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));

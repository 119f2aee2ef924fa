import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { WIDGET_LAYOUTS } from '@/features/widgets/layouts';
import { registerBackgroundTask } from '@/services/backgroundTask';
import { createDeviceServices } from '@/services/deviceServices';
import { refreshInBackground } from '@/state/outputSync';

const services = createDeviceServices(WIDGET_LAYOUTS);

void registerBackgroundTask(() => refreshInBackground(services));
services.widgets.registerRedrawHandler(() => refreshInBackground(services));
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));

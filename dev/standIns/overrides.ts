import { createDataApi } from '@/data/api/dataApi';
import type { ClockService } from '@/services/clock';
import type { LocationService } from '@/services/location';
import type { NetworkService } from '@/services/network';
import type { NotificationsService } from '@/services/notifications';
import type { Services } from '@/services/services';

import { getDevApiUrl } from '../apiUrl';
import { devControls } from '../controls';
import { createDevApiAdapter } from './apiAdapter';

function overrideLocation(location: LocationService): LocationService {
  return {
    getPermission: async () => devControls.getState().locationPermission ?? location.getPermission(),
    async requestPermission() {
      if (devControls.getState().locationPermission === 'undetermined')
        devControls.setState({ locationPermission: 'granted' });
      return devControls.getState().locationPermission ?? location.requestPermission();
    },
    getPosition: async (accuracy) => devControls.getState().position ?? location.getPosition(accuracy),
  };
}

function overrideNotifications(notifications: NotificationsService): NotificationsService {
  return {
    ...notifications,
    getPermission: async () => devControls.getState().notificationPermission ?? notifications.getPermission(),
    async requestPermission() {
      if (devControls.getState().notificationPermission === 'undetermined')
        devControls.setState({ notificationPermission: 'granted' });
      return devControls.getState().notificationPermission ?? notifications.requestPermission();
    },
  };
}

function overrideNetwork(network: NetworkService): NetworkService {
  return {
    subscribe(listener) {
      let isReallyOnline = true;
      const notify = (): void => listener(devControls.getState().isOnline ?? isReallyOnline);
      const unsubscribeFromControls = devControls.subscribe(notify);
      const unsubscribeFromNetwork = network.subscribe((isOnline) => {
        isReallyOnline = isOnline;
        notify();
      });
      notify();
      return () => {
        unsubscribeFromControls();
        unsubscribeFromNetwork();
      };
    },
  };
}

/** Wraps `services` so that each one defers to the dev controls where those are set. */
export function applyDevControls(services: Omit<Services, 'dataApi'>): Services {
  const clock: ClockService = {
    getNowMs: () => services.clock.getNowMs() + devControls.getState().clockOffsetMs,
  };
  return {
    ...services,
    clock,
    dataApi: createDataApi(getDevApiUrl(), createDevApiAdapter(clock)),
    location: overrideLocation(services.location),
    network: overrideNetwork(services.network),
    notifications: overrideNotifications(services.notifications),
    system: {
      ...services.system,
      getPreferences: () => ({ ...services.system.getPreferences(), ...devControls.getState().preferences }),
    },
  };
}

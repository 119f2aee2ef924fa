import { AppState, Dimensions } from 'react-native';

import type { Runtime } from './runtime';

const CLOCK_POLL_INTERVAL_MS = 2_000;

/** Listens for alert and aurora changes, but only in the foreground, online, and with one of the two switched on. */
function startLiveUpdates({ services, environment, settings, feeds }: Runtime): () => void {
  let closeSocket: (() => void) | null = null;

  function updateSubscription(): void {
    const { isForeground, isOnline } = environment.store.getState();
    const switches = settings.store.getState().feeds;
    if (isForeground && isOnline && (switches.alerts || switches.aurora)) {
      closeSocket ??= services.dataApi.subscribeToUpdates(({ feed }) => feeds[feed].invalidate());
    } else {
      closeSocket?.();
      closeSocket = null;
    }
  }

  updateSubscription();
  const unsubscribers = [
    environment.store.subscribe(updateSubscription),
    settings.store.subscribe(updateSubscription),
  ];
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    closeSocket?.();
  };
}

/** Keeps the runtime in step with the clock, network and system while the app is open. Returns the stop function. */
export function startForegroundSync(runtime: Runtime): () => void {
  const { services, environment, origin, feeds } = runtime;

  function handleAppState(state: string): void {
    environment.store.setState({ isActive: state === 'active' });
    const isForeground = state !== 'background';
    if (isForeground === environment.store.getState().isForeground) return;
    environment.readClock();
    environment.readPreferences();
    environment.store.setState({ isForeground });
    if (!isForeground) return;
    // Both are repeated on the next return to the foreground, so a failure needs no message.
    void Promise.allSettled([
      origin.refreshDevicePosition(),
      feeds.cache.deleteExpiredForecasts(services.clock.getNowMs()),
    ]);
  }

  handleAppState(AppState.currentState);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);
  const fontScaleSubscription = Dimensions.addEventListener('change', environment.readPreferences);
  const unsubscribeFromNetwork = services.network.subscribe((isOnline) =>
    environment.store.setState({ isOnline }),
  );
  const clockTimer = setInterval(environment.readClock, CLOCK_POLL_INTERVAL_MS);
  const stopLiveUpdates = startLiveUpdates(runtime);

  return () => {
    appStateSubscription.remove();
    fontScaleSubscription.remove();
    unsubscribeFromNetwork();
    clearInterval(clockTimer);
    stopLiveUpdates();
    // The runtime outlives the UI on Android. Without a network listener, a background task must try its requests.
    environment.store.setState({ isOnline: true });
  };
}

import type { FeedUpdate } from './types';

const MIN_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 300_000;

/** Listens on `url` and reconnects with exponential backoff. Returns the unsubscribe function. */
export function subscribeToUpdateSocket(url: string, listener: (update: FeedUpdate) => void): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect(): void {
    socket = new WebSocket(url);
    socket.onopen = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    };
    socket.onmessage = (event) => listener(JSON.parse(event.data as string) as FeedUpdate);
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}

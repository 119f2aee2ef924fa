import { useEffect } from 'react';

import { useServices } from './RuntimeContext';

/** Has a screen reader speak `message` when it appears or changes. Neither platform speaks `role="alert"`. */
export function useAnnouncement(message: string | null | undefined | false): void {
  const { system } = useServices();
  useEffect(() => {
    if (message) system.announce(message);
  }, [system, message]);
}

import { type ReactElement, useEffect } from 'react';

import { Notice } from '@/components/Notice';
import { useServices } from '@/state/RuntimeContext';

/** A warning that a screen reader speaks when it appears. */
export function ProblemNotice({ message }: { message: string }): ReactElement {
  const { system } = useServices();
  useEffect(() => system.announce(message), [system, message]);
  return <Notice icon="alert-circle-outline" isWarning message={message} />;
}

import type { ReactElement } from 'react';

import { useAnnouncement } from '@/state/useAnnouncement';

import { Notice } from './Notice';

/** A warning that a screen reader speaks when it appears. */
export function ProblemNotice({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <Notice icon="alert-circle-outline" isWarning message={message} />;
}

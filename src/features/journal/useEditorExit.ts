import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/components/Toast';
import { isDiskFull } from '@/data/fileStore';
import type { EditorSession } from '@/state/journal/editorSession';
import { useServices } from '@/state/RuntimeContext';

interface BlockedExit {
  action: NavigationAction;
  cause: 'unstored' | 'addingPhotos';
}

interface EditorExit {
  isBusy: boolean;
  /** Why the last `finish` failed. */
  failure: 'diskFull' | 'other' | null;
  /** Runs `action`, and closes the editor if it succeeds. */
  finish(action: () => Promise<void>, message?: string): Promise<void>;
  /** Set while the user is asked whether to leave changes that are not stored. */
  leavePrompt: { message: string; onConfirm(): void; onCancel(): void } | null;
}

/** The ways out of the editor. Going back keeps the draft, and asks first if that would lose a change. */
export function useEditorExit(session: EditorSession): EditorExit {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const hasUnstoredChanges = useStore(session.store, (state) => state.draftStatus === 'failed');
  const isAddingPhotos = useStore(session.store, (state) => state.isAddingPhotos);
  const [status, setStatus] = useState<'idle' | 'busy' | 'finished' | 'diskFull' | 'other'>('idle');
  const [blockedExit, setBlockedExit] = useState<BlockedExit | null>(null);

  usePreventRemove(hasUnstoredChanges || isAddingPhotos, ({ data }) =>
    setBlockedExit({ action: data.action, cause: hasUnstoredChanges ? 'unstored' : 'addingPhotos' }),
  );
  useEffect(() => session.cancelPhotos, [session]);

  // In an effect, so that the guard above has seen the session's final state.
  useEffect(() => {
    if (status === 'finished') navigation.goBack();
  }, [status, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (session.store.getState().draftStatus === 'stored') showToast(t('journal.draft.kept'));
      }),
    [navigation, session, showToast, t],
  );

  return {
    isBusy: status === 'busy' || status === 'finished',
    failure: status === 'diskFull' || status === 'other' ? status : null,
    async finish(action, message) {
      setStatus('busy');
      try {
        await action();
      } catch {
        setStatus((await isDiskFull(files)) ? 'diskFull' : 'other');
        return;
      }
      if (message) showToast(message);
      setStatus('finished');
    },
    leavePrompt: blockedExit && {
      message: t(`journal.leave.${blockedExit.cause}`),
      onConfirm: () => navigation.dispatch(blockedExit.action),
      onCancel: () => setBlockedExit(null),
    },
  };
}

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ProblemNotice } from '@/components/ProblemNotice';
import { BackBar } from '@/components/screen/BackBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { TextField } from '@/components/TextField';
import { countCharacters, findEntryProblem, MAX_NOTE_LENGTH } from '@/domain/journal/entry';
import { createEditorSession, type EditorSource } from '@/state/journal/editorSession';
import { useLocalizer, useRuntime } from '@/state/RuntimeContext';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { NightFields } from './NightFields';
import { PhotoGrid } from './PhotoGrid';
import { useEditorExit } from './useEditorExit';

/** Fits between the header and the keyboard of a small phone. */
const MAX_NOTES_HEIGHT = 280;

export function EntryEditor({ source }: { source: EditorSource }): ReactElement {
  const runtime = useRuntime();
  const { t, formatNumber } = useLocalizer();
  const { isLargeText } = useTheme();
  const [session] = useState(() => createEditorSession(runtime, source));
  const { content, draftStatus, isAddingPhotos } = useStore(session.store);
  const { isBusy, failure, finish, leavePrompt } = useEditorExit(session);
  const [confirmation, setConfirmation] = useState<'deleteEntry' | 'discardDraft' | null>(null);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const notesRef = useRef<TextInput>(null);
  const [notesOffset, setNotesOffset] = useState(0);

  // On a small phone the keyboard would otherwise cover the notes and their counter.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (notesRef.current?.isFocused()) scrollRef.current?.scrollTo({ y: notesOffset });
    });
    return () => subscription.remove();
  }, [notesOffset]);

  const problem = findEntryProblem(content);
  const lengths = {
    length: formatNumber(countCharacters(content.notes)),
    maxLength: formatNumber(MAX_NOTE_LENGTH),
  };
  const problemText = problem && t(`journal.editor.${problem}`, lengths);
  const failureText =
    failure && t(failure === 'diskFull' ? 'journal.editor.diskFull' : 'common.actionFailed');
  const storageText = failureText ?? (draftStatus === 'failed' ? t('journal.draft.failed') : null);
  const isLocked = isBusy || isAddingPhotos;

  function saveEntry(): void {
    setHasTriedToSave(true);
    if (problemText) runtime.services.system.announce(problemText);
    else void finish(session.save, t('journal.editor.saved'));
  }

  function finishConfirmed(): void {
    setConfirmation(null);
    if (confirmation === 'deleteEntry') void finish(session.deleteEntry, t('journal.deleteEntry.done'));
    else void finish(session.discardDraft);
  }

  // With large text a storage failure would fill the header, so it is at the top of the content instead.
  useEffect(() => {
    if (storageText && isLargeText) scrollRef.current?.scrollTo({ y: 0 });
  }, [storageText, isLargeText]);

  // The keyboard never covers the header.
  const header = (
    <>
      <BackBar>
        <Button label={t('common.save')} disabled={isLocked} style={styles.save} onPress={saveEntry} />
      </BackBar>
      {storageText && !isLargeText && (
        <View style={styles.storageNotice}>
          <ProblemNotice message={storageText} />
        </View>
      )}
    </>
  );

  return (
    <Screen header={header} scrollRef={scrollRef}>
      {storageText && isLargeText && <ProblemNotice message={storageText} />}
      <ScreenTitle
        overline={t(draftStatus === 'stored' ? 'journal.draft.kept' : 'journal.privateOverline')}
        title={t(source.entry ? 'journal.editor.editTitle' : 'journal.editor.newTitle')}
      />
      <NightFields content={content} onChange={session.update} />
      <View onLayout={({ nativeEvent }) => setNotesOffset(nativeEvent.layout.y)}>
        <TextField
          ref={notesRef}
          label={t('journal.editor.notes')}
          placeholder={t('journal.editor.notesPlaceholder')}
          multiline
          textAlignVertical="top"
          value={content.notes}
          onChangeText={(notes) => session.update({ notes })}
          hint={t('journal.editor.noteLength', lengths)}
          error={problem === 'notesTooLong' || hasTriedToSave ? problemText : null}
          style={[styles.notes, isLargeText && styles.tallNotes]}
        />
      </View>
      <PhotoGrid session={session} />
      {draftStatus !== 'none' && (
        <Button
          variant="plain"
          label={t('journal.discardDraft.action')}
          disabled={isLocked}
          onPress={() => setConfirmation('discardDraft')}
        />
      )}
      {source.entry && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('journal.deleteEntry.action')}
          disabled={isLocked}
          style={styles.delete}
          onPress={() => setConfirmation('deleteEntry')}
        />
      )}
      {confirmation && (
        <ConfirmSheet
          title={t(`journal.${confirmation}.title`)}
          message={t(`journal.${confirmation}.message`)}
          confirmLabel={t(confirmation === 'deleteEntry' ? 'common.delete' : 'journal.discardDraft.confirm')}
          onConfirm={finishConfirmed}
          onCancel={() => setConfirmation(null)}
        />
      )}
      {leavePrompt && (
        <ConfirmSheet
          title={t('journal.leave.title')}
          confirmLabel={t('journal.leave.confirm')}
          {...leavePrompt}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { minHeight: MIN_TOUCH_SIZE, marginVertical: SPACING.xs, marginRight: SPACING.md },
  storageNotice: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.xs },
  notes: { minHeight: 168, maxHeight: MAX_NOTES_HEIGHT },
  tallNotes: { minHeight: MAX_NOTES_HEIGHT },
  delete: { marginTop: SPACING.md },
});

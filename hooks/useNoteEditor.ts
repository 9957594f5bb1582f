import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback, useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {AppState} from 'react-native';

import {useAfterPause} from 'hooks/useAfterPause';
import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {saveNote} from 'store/notes';
import {useStore} from 'store/state';
import {noteFormSchema} from 'wording/inputs';

const TYPING_PAUSE_MS = 800;

/** Saves after a pause in typing, on leaving the screen, and when the app leaves the front. */
export const useNoteEditor = (id: string) => {
  // What this editor last stored, so that an untouched one never writes over a note changed in another browser tab.
  const [storedText, setStoredText] = useState(() => useStore.getState().notes[id]?.text ?? '');
  const {control, getValues} = useForm({resolver: zodResolver(noteFormSchema), mode: 'onChange', defaultValues: {text: storedText}});
  const text = useWatch({control, name: 'text'});
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const save = useCallback(async () => {
    const note = noteFormSchema.safeParse(getValues()).data;
    if (!note || note.text === storedText) {
      return note !== undefined;
    }
    const isSaved = await saveNote(id, note.text).then(
      () => true,
      () => false,
    );
    setHasWriteFailed(!isSaved);
    setStoredText(before => (isSaved ? note.text : before));
    return isSaved;
  }, [getValues, id, storedText]);

  useAfterPause(text, TYPING_PAUSE_MS, save);

  // Android stops timers in the background, so the pause might never end.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => state !== 'active' && void save());
    return () => subscription.remove();
  }, [save]);

  const isUnsaved = text !== storedText;
  return {control, text, isUnsaved, hasWriteFailed: hasWriteFailed && isUnsaved, guard: useLeaveGuard(isUnsaved, save)};
};

import {zodResolver} from '@hookform/resolvers/zod';
import pLimit from 'p-limit';
import {useCallback, useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {AppState} from 'react-native';
import {createStore, useStore as useSelected} from 'zustand';

import {useAfterPause} from 'hooks/useAfterPause';
import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {saveNote} from 'store/notes';
import {useStore} from 'store/state';
import {keepBoth} from 'utils/keepBoth';
import {noteFormSchema} from 'wording/inputs';

const TYPING_PAUSE_MS = 800;

// One at a time, or a save would take the one before it for a change made elsewhere.
const inTurn = pLimit(1);

/** Saves after a pause in typing, on leaving the screen, and when the app leaves the front. */
export const useNoteEditor = (id: string) => {
  // The stored text that this editor has seen.
  const [base] = useState(() => createStore(() => useStore.getState().notes.get(id)?.text ?? ''));
  const {control, getValues, setValue} = useForm({resolver: zodResolver(noteFormSchema), mode: 'onChange', defaultValues: {text: base.getState()}});
  const text = useWatch({control, name: 'text'});
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [wasChangedElsewhere, setWasChangedElsewhere] = useState(false);

  const save = useCallback(
    () =>
      inTurn(async () => {
        const typed = getValues('text');
        if (typed === base.getState() || !noteFormSchema.safeParse({text: typed}).success) {
          return typed === base.getState();
        }
        const stored = await saveNote(id, typed, base.getState()).catch(() => null);
        setHasWriteFailed(stored === null);
        if (stored !== null && stored !== typed) {
          setValue('text', keepBoth(stored, getValues('text')));
          setWasChangedElsewhere(true);
        }
        base.setState(stored ?? base.getState(), true);
        return stored !== null;
      }),
    [base, getValues, setValue, id],
  );

  useAfterPause(text, TYPING_PAUSE_MS, save);

  // Android stops timers in the background, so the pause might never end.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => state !== 'active' && void save());
    return () => subscription.remove();
  }, [save]);

  const isUnsaved = text !== useSelected(base);
  return {control, text, isUnsaved, hasWriteFailed: hasWriteFailed && isUnsaved, wasChangedElsewhere, guard: useLeaveGuard(isUnsaved, save)};
};

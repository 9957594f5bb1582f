import {useCallback} from 'react';
import {FieldValues, UseFormReturn} from 'react-hook-form';

import {WRITE_FAILED} from 'wording/failures';

/** Checks the form, then saves it. A failed write becomes the form's root error, and what was typed stays. */
export const useSaveForm = <Typed extends FieldValues, Checked>(form: UseFormReturn<Typed, unknown, Checked>, save: (values: Checked) => Promise<void>) => {
  const {handleSubmit, setError, formState} = form;
  const submit = useCallback(() => void handleSubmit(values => save(values).catch(() => setError('root', {message: WRITE_FAILED})))(), [handleSubmit, save, setError]);
  return {submit, isSaving: formState.isSubmitting, saveError: formState.errors.root?.message};
};

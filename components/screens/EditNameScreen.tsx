import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback} from 'react';
import {useForm} from 'react-hook-form';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {DiscardDialog} from 'components/form/DiscardDialog';
import {InputField} from 'components/form/InputField';
import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {useSaveForm} from 'hooks/useSaveForm';
import {WatchpointView} from 'hooks/useWatchpoint';
import {renameWatchpoint} from 'store/watchpoints';
import {nameFormSchema} from 'wording/inputs';

export const EditNameScreen = ({watchpoint: {id, name, placeLabel}}: WatchpointView) => {
  const form = useForm({resolver: zodResolver(nameFormSchema), mode: 'onChange', defaultValues: {name}});
  const guard = useLeaveGuard(form.formState.isDirty);
  const {leaveSaved} = guard;
  const save = useCallback((values: {name: string}) => renameWatchpoint(id, values.name).then(leaveSaved), [id, leaveSaved]);
  const {submit, isSaving, saveError} = useSaveForm(form, save);

  return (
    <Screen title="Edit name">
      <Card>
        <InputField control={form.control} name="name" label="Name" hint={placeLabel} onSubmitEditing={submit} enterKeyHint="done" autoFocus />
        {saveError !== undefined && <Notice isAlert text={saveError} />}
        <Button label="Save" onPress={submit} busy={isSaving} />
      </Card>
      <DiscardDialog guard={guard} />
    </Screen>
  );
};

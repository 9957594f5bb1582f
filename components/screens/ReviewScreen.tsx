import {zodResolver} from '@hookform/resolvers/zod';
import {nanoid} from 'nanoid/non-secure';
import {useCallback, useState} from 'react';
import {useForm} from 'react-hook-form';

import {InputField} from 'components/form/InputField';
import {CellChooser} from 'components/review/CellChooser';
import {useCellChoice} from 'hooks/useCellChoice';
import {useSaveForm} from 'hooks/useSaveForm';
import {suggestName} from 'river/places';
import {ScreenProps} from 'routes';
import {addWatchpoint} from 'store/watchpoints';
import {nameFormSchema} from 'wording/inputs';

export const ReviewScreen = ({route: {params: place}, navigation}: ScreenProps<'Review'>) => {
  const [id] = useState(() => nanoid());
  const form = useForm({resolver: zodResolver(nameFormSchema), mode: 'onChange', defaultValues: {name: suggestName(place.label)}});
  const choice = useCellChoice(place);
  const {conclude} = choice;

  const save = useCallback(
    async ({name}: {name: string}) => {
      const chosen = await conclude();
      if (!chosen) {
        return;
      }
      await addWatchpoint({id, name, place, ...chosen});
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', {screen: 'Watchline'});
        navigation.navigate('Detail', {id});
      }
    },
    [id, place, conclude, navigation],
  );
  const {submit, isSaving, saveError} = useSaveForm(form, save);

  return (
    <CellChooser title="Review & save" placeLabel={place.label} id={id} choice={choice} onSave={submit} isSaving={isSaving} saveError={saveError}>
      <InputField control={form.control} name="name" label="Name" />
    </CellChooser>
  );
};

import {zodResolver} from '@hookform/resolvers/zod';
import {nanoid} from 'nanoid/non-secure';
import {useCallback, useState} from 'react';
import {useForm} from 'react-hook-form';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {Footnote} from 'components/content/Footnote';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {Text} from 'components/core';
import {InputField} from 'components/form/InputField';
import {CellCard} from 'components/review/CellCard';
import {NearbyFlows} from 'components/review/NearbyFlows';
import {useCellChoice} from 'hooks/useCellChoice';
import {useSaveForm} from 'hooks/useSaveForm';
import {suggestName} from 'river/places';
import {ScreenProps} from 'routes';
import {addWatchpoint} from 'store/watchpoints';
import {placeCoordinates} from 'wording/display';
import {nameFormSchema} from 'wording/inputs';

export const ReviewScreen = ({route: {params: place}, navigation}: ScreenProps<'Review'>) => {
  const [id] = useState(() => nanoid());
  const form = useForm({resolver: zodResolver(nameFormSchema), mode: 'onChange', defaultValues: {name: suggestName(place.label)}});
  const choice = useCellChoice(place);
  const {selected, largerNearby, finishLookAround} = choice;

  const save = useCallback(
    async ({name}: {name: string}) => {
      if (!selected?.reading) {
        return;
      }
      const saving = addWatchpoint({id, name, place, cell: selected.cell, reading: selected.reading, largerNearby});
      // It only adds a caution, and Detail always says that a cell can stand for another river.
      finishLookAround(id).catch(() => undefined);
      await saving;
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', {screen: 'Watchline'});
        navigation.navigate('Detail', {id});
      }
    },
    [id, place, selected, largerNearby, finishLookAround, navigation],
  );
  const {submit, isSaving, saveError} = useSaveForm(form, save);

  return (
    <Screen title="Review & save">
      <Card title={place.label} ruled={false}>
        <Text variant="small" color="textSecondary">
          {placeCoordinates(place)}
        </Text>
        <InputField control={form.control} name="name" label="Name" />
      </Card>
      <CellCard place={place} choice={choice} />
      <NearbyFlows place={place} choice={choice} />
      <Card>
        {saveError !== undefined && <Notice isAlert text={saveError} />}
        <Button label="Save" onPress={submit} disabled={!selected?.reading} busy={isSaving} />
      </Card>
      <Footnote />
    </Screen>
  );
};

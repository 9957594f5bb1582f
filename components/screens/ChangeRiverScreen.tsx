import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {Text} from 'components/core';
import {CellChooser} from 'components/review/CellChooser';
import {useCellChoice} from 'hooks/useCellChoice';
import {WatchpointView} from 'hooks/useWatchpoint';
import {placeOf} from 'river/watchpoint';
import {changeRiver} from 'store/riverChoice';
import {WRITE_FAILED} from 'wording/failures';

export const ChangeRiverScreen = ({watchpoint}: WatchpointView) => {
  const navigation = useNavigation();
  const [place] = useState(() => placeOf(watchpoint));
  const choice = useCellChoice(place, watchpoint);
  const {mutate, isPending, isError} = useMutation({
    mutationFn: async () => {
      const chosen = await choice.conclude();
      // Before the other flows are known, Save answers nothing.
      if (chosen?.isSettled) {
        await changeRiver(watchpoint.id, chosen.cell, chosen.reading);
      }
      if (chosen && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <CellChooser
      title="Change river"
      placeLabel={watchpoint.placeLabel}
      id={watchpoint.id}
      choice={choice}
      onSave={mutate}
      isSaving={isPending}
      saveError={isError ? WRITE_FAILED : undefined}>
      <Text variant="small">The name, note and marker are kept. On another river, the marker starts afresh.</Text>
    </CellChooser>
  );
};

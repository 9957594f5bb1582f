import {FlashList} from '@shopify/flash-list';
import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';

import {Button} from 'components/content/Button';
import {ChoiceRow} from 'components/content/ChoiceRow';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {Column, Divider, Text} from 'components/core';
import {useIsCompareFull} from 'hooks/useIsCompareFull';
import {cellOf} from 'river/watchpoint';
import {ScreenProps} from 'routes';
import {useStore} from 'store/state';
import {setCompared} from 'store/watchpoints';
import {CARD_GAP} from 'theme/layout';
import {cellCoordinates} from 'wording/display';
import {WRITE_FAILED} from 'wording/failures';

interface Change {
  id: string;
  isCompared: boolean;
}

const PickerRow = ({id, isFull, onChange}: {id: string; isFull: boolean; onChange: (change: Change) => void}) => {
  const watchpoint = useStore(state => state.watchpoints.get(id));
  const isCompared = Boolean(watchpoint?.compareSlot);
  const toggle = useCallback(() => onChange({id, isCompared: !isCompared}), [onChange, id, isCompared]);
  return (
    watchpoint && (
      <ChoiceRow
        role="checkbox"
        title={watchpoint.name}
        subtitle={`Cell ${cellCoordinates(cellOf(watchpoint))}`}
        isChosen={isCompared}
        onPress={toggle}
        disabled={isFull && !isCompared}
      />
    )
  );
};

export const ComparePickerScreen = ({navigation}: ScreenProps<'ComparePicker'>) => {
  const ids = useStore(state => state.ids);
  const isFull = useIsCompareFull();
  const {mutate, isError} = useMutation({mutationFn: ({id, isCompared}: Change) => setCompared(id, isCompared)});
  const renderRow = useCallback(({item}: {item: string}) => <PickerRow id={item} isFull={isFull} onChange={mutate} />, [isFull, mutate]);
  const close = useCallback(() => navigation.goBack(), [navigation]);

  const footer = (
    <>
      {isError && <Notice isAlert text={WRITE_FAILED} />}
      <Text accessibilityLiveRegion="polite" variant="small" color="textSecondary">
        {isFull ? 'Four are picked. Remove one to pick another.' : 'Compare holds up to four.'}
      </Text>
      <Button label="Done" onPress={close} />
    </>
  );

  return (
    <Screen title="Pick watchpoints" isList footer={footer}>
      <Column grow padY={CARD_GAP}>
        <FlashList keyboardShouldPersistTaps="handled" data={ids} keyExtractor={String} renderItem={renderRow} ItemSeparatorComponent={Divider} />
      </Column>
    </Screen>
  );
};

import {useMutation} from '@tanstack/react-query';

import {GuardedButton} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Text} from 'components/core';
import {useNotation} from 'hooks/useNotation';
import {useOpen} from 'hooks/useOpen';
import {WatchpointView} from 'hooks/useWatchpoint';
import {meanFlow} from 'river/context';
import {isNearestCell} from 'river/grid';
import {cellOf, placeOf} from 'river/watchpoint';
import {keepRiver, moveToLarger} from 'store/riverChoice';
import {kindOfFailure} from 'types/failure';
import {RiverQuestion} from 'types/records';
import {retryMessage, WRITE_FAILED} from 'wording/failures';
import {describeQuestion, KEEP_NEAREST, USE_LARGER, WHICH_RIVER} from 'wording/rivers';

/** Stands at the top of Detail until it is answered, since all below it may describe the wrong river. */
export const RiverQuestionCard = ({watchpoint, reading, question}: WatchpointView & {question: RiverQuestion}) => {
  const notation = useNotation();
  const openChooser = useOpen('ChangeRiver', watchpoint.id);
  const move = useMutation({mutationFn: () => moveToLarger(watchpoint), onSuccess: hasMoved => hasMoved || openChooser()});
  const keep = useMutation({mutationFn: () => keepRiver(watchpoint.id)});
  return (
    <Card testID="river-question" title={WHICH_RIVER} ruled={false} isTight>
      <Text variant="small" accessibilityLiveRegion="polite">
        {describeQuestion(question, reading && meanFlow(reading.timeline), notation)}
      </Text>
      {move.error && <Notice isAlert text={retryMessage(kindOfFailure(move.error))} />}
      {keep.isError && <Notice isAlert text={WRITE_FAILED} />}
      {question.state === 'larger_nearby' ? (
        <GuardedButton label={USE_LARGER} onPress={move.mutate} busy={move.isPending} />
      ) : (
        <GuardedButton label="See the rivers nearby" onPress={openChooser} />
      )}
      <GuardedButton
        label={isNearestCell(placeOf(watchpoint), cellOf(watchpoint)) ? KEEP_NEAREST : 'Keep this cell'}
        look="outlined"
        onPress={keep.mutate}
        disabled={move.isPending}
      />
    </Card>
  );
};

import {useCallback} from 'react';

import {Card} from 'components/content/Card';
import {Footnote} from 'components/content/Footnote';
import {IconButton} from 'components/content/IconButton';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {ContextCard} from 'components/detail/ContextCard';
import {DetailActions} from 'components/detail/DetailActions';
import {Headline} from 'components/detail/Headline';
import {RiverQuestionCard} from 'components/detail/RiverQuestionCard';
import {RibbonCard} from 'components/ribbon/RibbonCard';
import {useNotation} from 'hooks/useNotation';
import {useNow} from 'hooks/useNow';
import {useOpen} from 'hooks/useOpen';
import {WatchpointView} from 'hooks/useWatchpoint';
import {useWhileInFront} from 'hooks/useWhileInFront';
import {modelDay} from 'river/days';
import {openQuestion} from 'river/riverCheck';
import {checkRiver} from 'store/riverChoice';
import {describeFailedRefresh, NO_CACHE} from 'wording/failures';
import {LIMITATIONS} from 'wording/limitations';

export const DetailScreen = (view: WatchpointView) => {
  const {watchpoint, reading, season, lastError} = view;
  const now = useNow();
  const notation = useNotation();
  const openBrief = useOpen('Brief', watchpoint.id);
  const {id, riverCheck} = watchpoint;
  const question = openQuestion(riverCheck);
  useWhileInFront(useCallback(() => void checkRiver(id), [id]));

  return (
    <Screen title={watchpoint.name} right={<IconButton label="Share" icon="share-outline" onPress={openBrief} disabled={!reading} />}>
      {question && <RiverQuestionCard {...view} question={question} />}
      {reading ? (
        <>
          <Headline {...view} reading={reading} now={now} />
          <RibbonCard timeline={reading.timeline} context={reading.context} season={season} marker={watchpoint.marker} now={now} />
          <ContextCard watchpoint={watchpoint} reading={reading} today={modelDay(now)} />
        </>
      ) : (
        <Card>
          {lastError && <Notice isAlert text={describeFailedRefresh(lastError, null, notation)} />}
          <Notice text={NO_CACHE} />
        </Card>
      )}
      <DetailActions {...view} />
      <Footnote text={LIMITATIONS} />
    </Screen>
  );
};

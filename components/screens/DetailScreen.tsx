import {Card} from 'components/content/Card';
import {Footnote} from 'components/content/Footnote';
import {IconButton} from 'components/content/IconButton';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {ContextCard} from 'components/detail/ContextCard';
import {DetailActions} from 'components/detail/DetailActions';
import {RibbonCard} from 'components/ribbon/RibbonCard';
import {useNow} from 'hooks/useNow';
import {useOpen} from 'hooks/useOpen';
import {WatchpointView} from 'hooks/useWatchpoint';
import {modelDay} from 'river/days';
import {describeFetchState, NO_CACHE} from 'wording/failures';
import {LIMITATIONS} from 'wording/limitations';

export const DetailScreen = (view: WatchpointView) => {
  const {watchpoint, reading, lastError} = view;
  const now = useNow();
  const today = modelDay(now);
  const openBrief = useOpen('Brief', watchpoint.id);
  const notices = [...describeFetchState(reading?.fetchedAt ?? null, lastError, now), ...(reading ? [] : [NO_CACHE])];

  return (
    <Screen title={watchpoint.name} right={<IconButton label="Share" icon="share-outline" onPress={openBrief} disabled={!reading} />}>
      {notices.length > 0 && (
        <Card>
          {notices.map(notice => (
            <Notice key={notice} isAlert text={notice} />
          ))}
        </Card>
      )}
      {reading && <RibbonCard timeline={reading.timeline} context={reading.context} marker={watchpoint.marker} today={today} />}
      {reading && <ContextCard watchpoint={watchpoint} reading={reading} today={today} />}
      <DetailActions {...view} />
      <Footnote text={LIMITATIONS} />
    </Screen>
  );
};

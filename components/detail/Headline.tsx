import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Column, Row, Text} from 'components/core';
import {ExplainedBand} from 'components/detail/ExplainedBand';
import {Prospects} from 'components/detail/Prospects';
import {useContentSize} from 'hooks/useContentSize';
import {useNotation} from 'hooks/useNotation';
import {WatchpointView} from 'hooks/useWatchpoint';
import {findCautions} from 'river/cautions';
import {modelDay} from 'river/days';
import {Reading} from 'types/river';
import {describeCaution} from 'wording/cautions';
import {paragraph} from 'wording/display';
import {describeFailedRefresh, describeStaleness} from 'wording/failures';
import {NO_HISTORY, writeHeadline} from 'wording/headline';

/** The bottom line first: how high, whether that is unusual, and where it is going, with whatever makes it out of date. */
export const Headline = ({watchpoint, reading, season, lastError, now}: WatchpointView & {reading: Reading; now: number}) => {
  const notation = useNotation();
  const {hasLargeText} = useContentSize();
  const today = modelDay(now);
  const headline = writeHeadline({reading, season, marker: watchpoint.marker, today}, notation);
  const {latest} = headline;
  const overdue = findCautions(watchpoint.cellDistanceKm, reading, today).find(({kind}) => kind === 'overdue');
  const age = paragraph(overdue && describeCaution(overdue, notation), describeStaleness(reading.fetchedAt, now));

  return (
    <Card testID="headline" isTight>
      <Column>
        <Row justify="space-between" wrap style={{columnGap: 8}}>
          <Text variant={latest && !hasLargeText ? 'headline' : 'title'}>{latest?.flow ?? NO_HISTORY}</Text>
          <ExplainedBand context={reading.context} isStacked />
        </Row>
        {latest && (
          <Text variant="small" color="textSecondary">
            {latest.day} · {latest.share}
          </Text>
        )}
      </Column>
      {age !== '' && <Notice icon="time-outline" text={age} />}
      {lastError && <Notice isAlert text={describeFailedRefresh(lastError, reading.fetchedAt, notation)} />}
      <Prospects key={watchpoint.cellVersion} watchpoint={watchpoint} season={season} latest={reading.context.latest} headline={headline} />
    </Card>
  );
};

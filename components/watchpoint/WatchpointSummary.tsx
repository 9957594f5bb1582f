import {Column, Row, Text} from 'components/core';
import {BandChip} from 'components/watchpoint/BandChip';
import {useContentSize} from 'hooks/useContentSize';
import {useNotation} from 'hooks/useNotation';
import {WatchpointView} from 'hooks/useWatchpoint';
import {modelDay, shiftDay} from 'river/days';
import {isStale} from 'river/freshness';
import {openQuestion} from 'river/riverCheck';
import {placeInSeason} from 'river/standing';
import {colors} from 'theme/colors';
import {describeShare} from 'wording/bands';
import {describeFailedRefresh, NO_CACHE} from 'wording/failures';
import {NO_HISTORY} from 'wording/headline';
import {describeOutlookBriefly} from 'wording/outlook';
import {CHECK_THE_RIVER, describeQuestionBriefly} from 'wording/rivers';
import {describeSeasonBriefly} from 'wording/season';

// With less room than this, the chip moves under the text.
const MIN_TEXT_WIDTH = 130;

const StaleTag = () => (
  <Column padX={6} style={{borderWidth: 1, borderRadius: 4, borderColor: colors.outline}}>
    <Text variant="caption" color="textSecondary">
      stale
    </Text>
  </Column>
);

/** A watchpoint in a few lines, for Watchline and Compare. */
export const WatchpointSummary = ({watchpoint, reading, season, lastError, now}: WatchpointView & {now: number}) => {
  const today = modelDay(now);
  const notation = useNotation();
  const {fontScale} = useContentSize();
  const {latest = null, latestDate = null} = reading?.context ?? {};
  const question = openQuestion(watchpoint.riverCheck);
  const place = reading && season && placeInSeason(season, reading, today);
  const asides = reading ? [place && describeSeasonBriefly(place, reading.context.band, notation), describeOutlookBriefly(reading, today, notation)] : [NO_CACHE];

  return (
    <Column gap={4}>
      <Row align="flex-start" wrap style={{columnGap: 8, rowGap: 4}}>
        <Column gap={4} style={{flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale}}>
          <Text variant="heading">{watchpoint.name}</Text>
          {reading && (
            <Row wrap align="baseline" style={{columnGap: 6}}>
              {latest !== null && <Text variant="figure">{notation.flow(latest)}</Text>}
              <Text variant="small" color="textSecondary">
                {latest === null ? NO_HISTORY : describeShare(reading.context, watchpoint.marker, 'median')}
              </Text>
            </Row>
          )}
        </Column>
        {reading && <BandChip testID="band-chip" context={reading.context} isStacked />}
      </Row>
      {question && (
        <Text variant="small" color="accentPressed">
          <Text variant="smallStrong" color="accentPressed">
            {CHECK_THE_RIVER}:
          </Text>{' '}
          {describeQuestionBriefly(question)}
        </Text>
      )}
      {asides.map(
        aside =>
          aside && (
            <Text key={aside} variant="small" color="accentPressed">
              {aside}
            </Text>
          ),
      )}
      {reading && (
        <Row gap={8} wrap>
          <Text variant="caption" color="textSecondary">
            {latestDate !== null && latestDate !== shiftDay(today, -1) && `Value for ${notation.day(latestDate)} · `}Fetched {notation.recentTime(reading.fetchedAt, now)}
          </Text>
          {isStale(reading.fetchedAt, now) && <StaleTag />}
        </Row>
      )}
      {lastError && <Text variant="captionStrong">{describeFailedRefresh(lastError, null, notation)}</Text>}
    </Column>
  );
};

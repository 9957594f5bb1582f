import {Column, Row, Text} from 'components/core';
import {BandChip} from 'components/watchpoint/BandChip';
import {useContentSize} from 'hooks/useContentSize';
import {WatchpointView} from 'hooks/useWatchpoint';
import {modelDay} from 'river/days';
import {isStale} from 'river/freshness';
import {colors} from 'theme/colors';
import {describeStanding} from 'wording/bands';
import {describeOverdue} from 'wording/cautions';
import {dayText, flowText, timeText} from 'wording/display';
import {FAILURE_CAUSES, NO_CACHE} from 'wording/failures';
import {describeOutlookBriefly} from 'wording/outlook';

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
export const WatchpointSummary = ({watchpoint, reading, lastError, now}: WatchpointView & {now: number}) => {
  const today = modelDay(now);
  const {fontScale} = useContentSize();
  const {latest = null, latestDate = null} = reading?.context ?? {};
  const asides = reading ? [describeOutlookBriefly(reading, today), describeOverdue(reading, today)].filter(aside => aside !== null) : [NO_CACHE];

  return (
    <Column gap={4}>
      <Row align="flex-start" wrap style={{columnGap: 8, rowGap: 4}}>
        <Column gap={4} style={{flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale}}>
          <Text variant="heading">{watchpoint.name}</Text>
          {reading && (
            <Row wrap align="baseline" style={{columnGap: 6}}>
              {latest !== null && <Text variant="figure">{flowText(latest)}</Text>}
              <Text variant="small" color="textSecondary">
                {latest === null ? 'No modeled history' : describeStanding(reading.context, watchpoint.marker)}
              </Text>
            </Row>
          )}
        </Column>
        {reading && <BandChip band={reading.context.band} isStacked />}
      </Row>
      {asides.map(aside => (
        <Text key={aside} variant="small" color="accentPressed">
          {aside}
        </Text>
      ))}
      {reading && (
        <Row gap={8} wrap>
          <Text variant="caption" color="textSecondary">
            {latestDate !== null && `Value for ${dayText(latestDate)} · `}Fetched {timeText(reading.fetchedAt)}
          </Text>
          {isStale(reading.fetchedAt, now) && <StaleTag />}
        </Row>
      )}
      {lastError && <Text variant="captionStrong">Refresh failed. {FAILURE_CAUSES[lastError]}</Text>}
    </Column>
  );
};

import {useMemo, useState} from 'react';

import {Card} from 'components/content/Card';
import {Segments} from 'components/content/Segments';
import {Text} from 'components/core';
import {Legend} from 'components/ribbon/Legend';
import {Ribbon} from 'components/ribbon/Ribbon';
import {useNotation} from 'hooks/useNotation';
import {modelDay} from 'river/days';
import {MarkerLevel} from 'river/marker';
import {usualOn} from 'river/season';
import {aroundDivider, forecastOf, hasRange, hasValue} from 'river/timeline';
import {Season} from 'types/records';
import {Context, Timeline} from 'types/river';
import {paragraph} from 'wording/display';
import {describeUncertainty, describeUtcDays} from 'wording/readout';
import {PAST_SPAN} from 'wording/season';

const NEAR_DAYS = 14;
const SPAN_NAMES = {all: 'All days', near: `±${NEAR_DAYS} days`};

interface Props {
  timeline: Timeline;
  context: Context;
  season: Season | null;
  marker: MarkerLevel | null;
  now: number;
}

export const RibbonCard = ({timeline, context, season, marker, now}: Props) => {
  const [span, setSpan] = useState<keyof typeof SPAN_NAMES>('all');
  const shown = useMemo(() => (span === 'all' ? timeline : aroundDivider(timeline, NEAR_DAYS, NEAR_DAYS)), [span, timeline]);
  const usual = useMemo(() => shown.days.map(({date}) => season && usualOn(season, date)), [shown, season]);
  const forecast = forecastOf(timeline);
  const notation = useNotation();

  return (
    <Card title="Modeled discharge" ruled={false} isTight aside={<Segments label="Days shown" names={SPAN_NAMES} value={span} onChange={setSpan} />}>
      <Ribbon timeline={shown} usual={usual} context={context} marker={marker} today={modelDay(now)} />
      <Legend
        names={{
          history: context.latest !== null && 'History',
          forecast: forecast.some(hasValue) && 'Forecast',
          range: forecast.some(hasRange) && 'Middle half of forecasts',
          reference: context.baselineMedian !== null && 'Recent median',
          usual: `Usual for the date, ${PAST_SPAN}`,
        }}
        awaited={usual.some(Boolean) ? undefined : 'usual'}
      />
      <Text variant="caption" color="textSecondary">
        {paragraph(describeUncertainty(forecast), describeUtcDays(now, notation))}
      </Text>
    </Card>
  );
};

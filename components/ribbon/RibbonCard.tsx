import {useMemo, useState} from 'react';

import {Card} from 'components/content/Card';
import {Segments} from 'components/content/Segments';
import {Text} from 'components/core';
import {Legend} from 'components/ribbon/Legend';
import {Ribbon, RibbonProps} from 'components/ribbon/Ribbon';
import {aroundDivider, forecastOf, hasRange, hasValue} from 'river/timeline';
import {describeUncertainty} from 'wording/readout';

const NEAR_DAYS = 14;
const SPAN_NAMES = {all: 'All days', near: `±${NEAR_DAYS} days`};

export const RibbonCard = ({timeline, ...props}: RibbonProps) => {
  const [span, setSpan] = useState<keyof typeof SPAN_NAMES>('all');
  const shown = useMemo(() => (span === 'all' ? timeline : aroundDivider(timeline, NEAR_DAYS, NEAR_DAYS)), [span, timeline]);
  const forecast = forecastOf(timeline);
  const {latest, baselineMedian} = props.context;

  return (
    <Card title="Modeled discharge" ruled={false} aside={<Segments label="Days shown" names={SPAN_NAMES} value={span} onChange={setSpan} />}>
      <Ribbon timeline={shown} {...props} />
      <Legend
        names={{
          history: latest !== null && 'History',
          forecast: forecast.some(hasValue) && 'Forecast',
          range: forecast.some(hasRange) && 'p25–p75',
          reference: baselineMedian !== null && 'Recent median',
        }}
      />
      <Text variant="caption" color="textSecondary">
        {describeUncertainty(forecast)}
      </Text>
    </Card>
  );
};

import {Figure} from 'components/content/Figures';
import {historyOf} from 'river/timeline';
import {Reading} from 'types/river';
import {dayText, flowText} from 'wording/display';
import {counted} from 'wording/plural';

export const NO_FIGURE = '—';

/** The two figures that Review and the context card share. */
export const readingFigures = ({context: {latest, latestDate, baselineMedian}, timeline}: Reading, medianLabel: string): Figure[] => [
  {label: 'Latest', value: latest === null ? NO_FIGURE : flowText(latest), note: latestDate === null ? 'no history' : dayText(latestDate)},
  baselineMedian === null
    ? {label: medianLabel, value: NO_FIGURE, note: 'too few days'}
    : {label: medianLabel, value: flowText(baselineMedian), note: `last ${counted(historyOf(timeline).length, 'day')}`},
];

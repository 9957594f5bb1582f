import {Figure} from 'components/content/Figures';
import {IsoDate, Reading} from 'types/river';
import {describeBaseline} from 'wording/bands';
import {Notation} from 'wording/notation';

export const NO_FIGURE = '—';

/** The two figures that Review and the context card share. */
export const readingFigures = ({context: {latest, latestDate, baselineMedian}, timeline}: Reading, today: IsoDate, notation: Notation): Figure[] => [
  {label: 'Latest', value: latest === null ? NO_FIGURE : notation.flow(latest), note: latestDate === null ? 'no history' : notation.day(latestDate)},
  {
    label: 'Recent median',
    ...(baselineMedian === null ? {value: NO_FIGURE, note: 'too few days'} : {value: notation.fineFlow(baselineMedian), note: describeBaseline(timeline, today, notation)}),
  },
];

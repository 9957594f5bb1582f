import {MarkerLevel} from 'river/marker';
import {findOutlook} from 'river/outlook';
import {placeInSeason} from 'river/standing';
import {Season} from 'types/records';
import {IsoDate, Reading} from 'types/river';
import {describeShare} from 'wording/bands';
import {Notation} from 'wording/notation';
import {describeOutlook} from 'wording/outlook';
import {describeSeason} from 'wording/season';

export interface HeadlineFacts {
  reading: Reading;
  season: Season | null;
  marker: MarkerLevel | null;
  today: IsoDate;
}

export const NO_HISTORY = 'No modeled history';

/** How high, whether that is unusual, and where it is going. Detail and the brief both open with it. */
export const writeHeadline = ({reading, season, marker, today}: HeadlineFacts, notation: Notation) => {
  const {latest, latestDate} = reading.context;
  const place = season && placeInSeason(season, reading, today);
  const outlook = findOutlook(reading, today);
  return {
    latest: latest === null || latestDate === null ? null : {flow: notation.flow(latest), day: notation.weekday(latestDate), share: describeShare(reading.context, marker)},
    season: place && describeSeason(place, notation),
    forecast: {kind: outlook.kind, ...describeOutlook(outlook, today, notation)},
  };
};

import {greatest, least, sort} from 'd3-array';

import {distanceKm, isSameCell} from 'river/grid';
import {FLOWING_FROM, reaches, RIVER_FROM} from 'river/thresholds';
import {CellMean, Offer, Point} from 'types/river';

export const MAX_OFFER_KM = 12;
const DISTINCT_FACTOR = 1.5;
const MUCH_LARGER_FACTOR = 5;
const OFFERS_OF_EACH_KIND = 2;

/** Each size with the mean flow in m³/s from which it starts, largest first. */
const SIZES = [
  ['very_large', 1000],
  ['large', 100],
  ['river', 10],
  ['small', RIVER_FROM],
] as const;
export type RiverSize = (typeof SIZES)[number][0] | 'stream';

export const sizeOf = (meanFlow: number): RiverSize => SIZES.find(([, from]) => reaches(meanFlow, from))?.[0] ?? 'stream';

export interface Surroundings {
  nearestMean: number | null;
  /** Closest first. */
  offers: Offer[];
  /** The largest offer, if it dwarfs the nearest cell. The user must then decide. */
  muchLarger: Offer | null;
}

const areDistinct = (a: number, b: number): boolean => reaches(Math.max(a, b), Math.min(a, b) * DISTINCT_FACTOR);

const flowingCells = (outward: Offer[]): Offer[] => {
  const inReach = outward.filter(offer => offer.distanceKm <= MAX_OFFER_KM);
  const rivers = inReach.filter(offer => reaches(offer.meanFlow, RIVER_FROM));
  const largest = greatest(inReach, offer => offer.meanFlow);
  return rivers.length === 0 && largest && reaches(largest.meanFlow, FLOWING_FROM) ? [largest] : rivers;
};

/**
 * Flows of clearly different size near a place. Cells of one river are alike, so it appears once, where it passes closest.
 * `nearest` is null where the service has no data, and a `saved` cell is always among the offers.
 */
export const surveySurroundings = (place: Point, nearest: Point | null, means: CellMean[], saved?: Point): Surroundings => {
  const nearestMean = nearest && (least(means, ({cell}) => distanceKm(nearest, cell))?.meanFlow ?? null);
  const cells = means.map(({cell, meanFlow}) => ({cell, meanFlow: meanFlow ?? 0, distanceKm: distanceKm(place, cell)}));
  const outward = sort(cells, offer => offer.distanceKm);
  const isOther = (offer: Offer) => !nearest || !isSameCell(offer.cell, nearest);
  const kept = outward.filter(offer => saved && isSameCell(offer.cell, saved) && isOther(offer)).slice(0, 1);
  const distinct = [...kept];
  for (const offer of flowingCells(outward).filter(isOther)) {
    if ([nearestMean ?? 0, ...distinct.map(other => other.meanFlow)].every(flow => areDistinct(flow, offer.meanFlow))) {
      distinct.push(offer);
    }
  }
  const listed = outward.filter(offer => distinct.includes(offer));
  const largest = sort(listed, offer => -offer.meanFlow).slice(0, OFFERS_OF_EACH_KIND);
  return {
    nearestMean,
    offers: listed.filter((offer, rank) => rank < OFFERS_OF_EACH_KIND || largest.includes(offer) || kept.includes(offer)),
    muchLarger: largest.find(offer => reaches(offer.meanFlow, (nearestMean ?? 0) * MUCH_LARGER_FACTOR)) ?? null,
  };
};

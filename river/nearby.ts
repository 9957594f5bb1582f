import {greatest, least, sort} from 'd3-array';

import {distanceKm, isSameCell} from 'river/grid';
import {FLOWING_FROM, reaches, RIVER_FROM} from 'river/thresholds';
import {CellMean, NearbyFlow, Offer, Point} from 'types/river';

const MAX_OFFER_KM = 12;
const DISTINCT_FACTOR = 1.5;
const MUCH_LARGER_FACTOR = 5;
const OFFERS_OF_EACH_KIND = 2;

export interface Surroundings {
  nearestMean: number | null;
  /** Closest first. */
  offers: Offer[];
}

const areDistinct = (a: number, b: number): boolean => reaches(Math.max(a, b), Math.min(a, b) * DISTINCT_FACTOR);

const flowingCells = (place: Point, means: CellMean[]): Offer[] => {
  const inReach = means.map(({cell, meanFlow}) => ({cell, meanFlow: meanFlow ?? 0, distanceKm: distanceKm(place, cell)})).filter(offer => offer.distanceKm <= MAX_OFFER_KM);
  const outward = sort(inReach, offer => offer.distanceKm);
  const rivers = outward.filter(offer => reaches(offer.meanFlow, RIVER_FROM));
  const largest = greatest(outward, offer => offer.meanFlow);
  return rivers.length === 0 && largest && reaches(largest.meanFlow, FLOWING_FROM) ? [largest] : rivers;
};

/** Flows of clearly different size near a place. Cells of one river are alike, so it appears once, where it passes closest. */
export const surveySurroundings = (place: Point, nearest: Point, means: CellMean[]): Surroundings => {
  const nearestMean = least(means, ({cell}) => distanceKm(nearest, cell))?.meanFlow ?? null;
  const distinct: Offer[] = [];
  for (const offer of flowingCells(place, means)) {
    const listed = [nearestMean ?? 0, ...distinct.map(other => other.meanFlow)];
    if (!isSameCell(offer.cell, nearest) && listed.every(flow => areDistinct(flow, offer.meanFlow))) {
      distinct.push(offer);
    }
  }
  const largest = sort(distinct, offer => -offer.meanFlow).slice(0, OFFERS_OF_EACH_KIND);
  return {nearestMean, offers: distinct.filter((offer, rank) => rank < OFFERS_OF_EACH_KIND || largest.includes(offer))};
};

/** The largest offer, if it dwarfs the picked one or, with none picked, the nearest cell. */
export const findMuchLarger = ({nearestMean, offers}: Surroundings, picked: Offer | null): NearbyFlow | null => {
  const largest = greatest(offers, offer => offer.meanFlow);
  const selectedMean = picked?.meanFlow ?? nearestMean ?? 0;
  return largest && reaches(largest.meanFlow, selectedMean * MUCH_LARGER_FACTOR) ? {meanFlow: largest.meanFlow, distanceKm: largest.distanceKm} : null;
};

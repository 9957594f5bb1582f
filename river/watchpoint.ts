import {distanceKm, isSameCell} from 'river/grid';
import {advanceMarker} from 'river/marker';
import {Watchpoint} from 'types/records';
import {Point, Reading} from 'types/river';

export type CellLocation = Pick<Watchpoint, 'cellLat' | 'cellLon' | 'cellDistanceKm'>;

export const cellOf = ({cellLat, cellLon}: Omit<CellLocation, 'cellDistanceKm'>): Point => ({lat: cellLat, lon: cellLon});

export const locateCell = (place: Point, cell: Point): CellLocation => ({cellLat: cell.lat, cellLon: cell.lon, cellDistanceKm: distanceKm(place, cell)});

export const placeOf = ({placeLat, placeLon}: Watchpoint): Point => ({lat: placeLat, lon: placeLon});

/** What a good reply does to a watchpoint. It takes over the provider's label for the cell, and the marker carries on. */
export const afterReply = (watchpoint: Watchpoint, cell: Point, reading: Reading): Watchpoint => {
  const marker = watchpoint.marker && advanceMarker(watchpoint.marker, reading);
  const labelled = isSameCell(cell, cellOf(watchpoint)) ? watchpoint : {...watchpoint, ...locateCell(placeOf(watchpoint), cell)};
  return marker === watchpoint.marker ? labelled : {...labelled, marker};
};

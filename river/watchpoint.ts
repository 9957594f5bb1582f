import {distanceKm, isSameCell} from 'river/grid';
import {advanceMarker, restartMarker} from 'river/marker';
import {Watchpoint} from 'types/records';
import {Context, Point} from 'types/river';

export type CellLocation = Pick<Watchpoint, 'cellLat' | 'cellLon' | 'cellDistanceKm'>;

export const cellOf = ({cellLat, cellLon}: CellLocation): Point => ({lat: cellLat, lon: cellLon});

export const locateCell = (place: Point, cell: Point): CellLocation => ({cellLat: cell.lat, cellLon: cell.lon, cellDistanceKm: distanceKm(place, cell)});

/** What a good reply does to a watchpoint. A reply from another cell is another series, so it crosses no marker. */
export const afterReply = (watchpoint: Watchpoint, cell: Point, context: Context): Watchpoint => {
  const {marker, placeLat, placeLon} = watchpoint;
  if (!isSameCell(cell, cellOf(watchpoint))) {
    return {...watchpoint, ...locateCell({lat: placeLat, lon: placeLon}, cell), marker: marker && restartMarker(marker, context)};
  }
  return marker ? {...watchpoint, marker: advanceMarker(marker, context)} : watchpoint;
};

/** The mean flow in m³/s of the cell so many steps from a town's own. Null is sea; undefined leaves the usual ditches. */
type Terrain = (east: number, north: number) => number | null | undefined;

export interface Town {
  name: string;
  admin1?: string;
  admin2?: string;
  country?: string;
  country_code: string;
  latitude: number;
  longitude: number;
  terrain?: Terrain;
  /** Where its rivers stand among their past years, from 0 to 1, whatever the date. Null gives them no past years. */
  pastRank?: number | null;
}

/** Rivers that run south to north, by their column, and gain a little on the way. */
const rivers =
  (flows: Record<number, number | null>): Terrain =>
  (east, north) => {
    const flow = flows[east];
    return flow && flow * (1 + north * 0.02);
  };

const germany = {country: 'Germany', country_code: 'DE'};
const unitedStates = {country: 'United States', country_code: 'US'};

/** Its cell is a canned exception: on the real grid the nearest cell is never 7 km away. */
export const FAR_CELL_TOWN: Town = {name: 'Seven Mile Ford', admin1: 'Virginia', ...unitedStates, latitude: 36.812, longitude: -81.625, terrain: () => 14};
export const FAR_CELL = {lat: 36.875, lon: -81.625};

/** Sample data. The towns are real, with approximate coordinates; every river is invented. */
export const TOWNS: Town[] = [
  {name: 'Bonn', admin1: 'North Rhine-Westphalia', ...germany, latitude: 50.73743, longitude: 7.09821, terrain: rivers({0: 1900}), pastRank: 0.5},
  {name: 'Memphis', admin1: 'Tennessee', ...unitedStates, latitude: 35.14953, longitude: -90.04898, terrain: rivers({0: 0.63, [-1]: 11640})},
  {name: 'Koblenz', admin1: 'Rhineland-Palatinate', ...germany, latitude: 50.35357, longitude: 7.57883, terrain: rivers({0: 290, 1: 1900}), pastRank: 0.83},
  {name: 'Passau', admin1: 'Bavaria', ...germany, latitude: 48.5665, longitude: 13.43122, terrain: rivers({0: 640, 1: 700}), pastRank: 0.17},
  {
    name: 'Kemaman',
    admin1: 'Terengganu',
    country: 'Malaysia',
    country_code: 'MY',
    latitude: 4.2229,
    longitude: 103.4396,
    terrain: (east, north) => (east >= 0 ? null : north === 0 ? 117 : east === -1 && north === 1 ? 9.4 : undefined),
    pastRank: 0.97,
  },
  FAR_CELL_TOWN,
  {name: 'Waiyevo', admin1: 'Northern', country: 'Fiji', country_code: 'FJ', latitude: -16.7905, longitude: -179.9835, terrain: rivers({[-2]: 12})},
  {name: 'Tamanrasset', admin1: 'Tamanrasset', country: 'Algeria', country_code: 'DZ', latitude: 22.785, longitude: 5.52278, terrain: () => 0},
  {name: 'Funafuti', admin1: 'Funafuti', country: 'Tuvalu', country_code: 'TV', latitude: -8.52425, longitude: 179.19417, terrain: () => null},
  {name: 'Düsseldorf', admin1: 'North Rhine-Westphalia', ...germany, latitude: 51.22172, longitude: 6.77616, terrain: rivers({0: 2100}), pastRank: 0.03},
  {name: 'New York', admin1: 'New York', ...unitedStates, latitude: 40.71427, longitude: -74.00597, terrain: rivers({0: 600})},
  {name: 'Portland', admin1: 'Oregon', ...unitedStates, latitude: 45.52345, longitude: -122.67621, terrain: rivers({0: 930})},
  {name: 'Portland', admin1: 'Maine', ...unitedStates, latitude: 43.65737, longitude: -70.2589, terrain: rivers({0: 26})},
  {name: 'Anchorage', admin1: 'Alaska', admin2: 'Anchorage', ...unitedStates, latitude: 61.21806, longitude: -149.90028},
  {name: 'Anchorage', admin1: 'Maryland', admin2: 'Anne Arundel', ...unitedStates, latitude: 38.944, longitude: -76.47357},
  {name: 'Anchorage', admin1: 'Maryland', admin2: 'Talbot', ...unitedStates, latitude: 38.79567, longitude: -76.13828},
  {name: 'Singapore', country: 'Singapore', country_code: 'SG', latitude: 1.28967, longitude: 103.85007},
  {name: 'Elephant & Castle', admin1: 'England', country: 'United Kingdom', country_code: 'GB', latitude: 51.4944, longitude: -0.1004, terrain: rivers({0: 66})},
  {name: 'Makoua', country_code: 'CG', latitude: 0, longitude: 15.6333, terrain: rivers({0: 230}), pastRank: null},
];

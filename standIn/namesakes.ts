import {Town} from 'standIn/places';

const AMERICAN_DOVERS: [string, number, number][] = [
  ['Delaware', 39.158, -75.524],
  ['New Jersey', 40.884, -74.562],
  ['Ohio', 40.521, -81.474],
  ['Massachusetts', 42.246, -71.283],
  ['Florida', 27.994, -82.22],
  ['New Hampshire', 43.198, -70.874],
  ['Pennsylvania', 40.002, -76.85],
  ['Tennessee', 36.488, -87.838],
  ['Arkansas', 35.401, -93.114],
  ['Idaho', 48.252, -116.601],
];

const inKent = {admin1: 'England', admin2: 'Kent', country: 'United Kingdom', country_code: 'GB'};

/** Sample data, in the order that a search ranks it. The towns are real, with approximate coordinates. */
export const NAMESAKES: (Town & {admin3?: string})[] = [
  ...AMERICAN_DOVERS.map(([admin1, latitude, longitude]) => ({name: 'Dover', admin1, country: 'United States', country_code: 'US', latitude, longitude})),
  {name: 'Dover', ...inKent, latitude: 51.126, longitude: 1.313},
  {name: 'Newington', ...inKent, admin3: 'Swale', latitude: 51.352, longitude: 0.668},
  {name: 'Newington', ...inKent, admin3: 'Thanet', latitude: 51.343, longitude: 1.395},
];

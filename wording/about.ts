import {BAND_RULES} from 'wording/bands';
import {BANDS_ARE_PROMPTS, LIMITATIONS, OPEN_METEO_URL} from 'wording/limitations';

export const ABOUT_SECTIONS = [
  {
    title: 'What this app shows',
    paragraphs: [
      'River discharge from GloFAS, a global computer model that runs once a day. Past days are archived model runs, not measurements. Each value is a daily mean, so a short peak can be much higher.',
      'The recent median is the middle value of the last 92 days. It says nothing about what is usual for the season.',
    ],
  },
  {
    title: 'Limitations',
    paragraphs: [
      LIMITATIONS,
      'The model is tuned mostly on large rivers. It says little about small streams, flash floods, tides or dam releases, and its forecast has little skill by day 30.',
    ],
  },
  {
    title: 'Bands',
    paragraphs: [
      `${BANDS_ARE_PROMPTS} The first that fits is shown.`,
      BAND_RULES.insufficient,
      BAND_RULES.high_relative,
      BAND_RULES.rising,
      BAND_RULES.changing,
      BAND_RULES.steady,
    ],
  },
  {
    title: 'What leaves this device',
    paragraphs: [
      'Open-Meteo receives your search text as you type, and the coordinates of the places you fetch, the cells around them and the cells you watch. Like any server it also sees your IP address, and it may keep logs for 90 days.',
      'Nothing else is sent to anyone. Names, notes and markers stay on this device, unless you share a brief, which carries the name. There is no account or analytics, and the app never asks for your location.',
    ],
  },
];

export const CREDITS = {
  text: 'Discharge: GloFAS, Copernicus Emergency Management Service. Places: GeoNames. Both come through Open-Meteo under CC BY 4.0. Medians, percentages and bands are worked out by this app.',
  links: [
    {label: 'Open-Meteo.com', url: OPEN_METEO_URL},
    {label: 'GloFAS', url: 'https://global-flood.emergency.copernicus.eu/'},
    {label: 'GeoNames', url: 'https://www.geonames.org/'},
    {label: 'CC BY 4.0 licence', url: 'https://creativecommons.org/licenses/by/4.0/'},
  ],
};

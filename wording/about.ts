import {BAND_RULES} from 'wording/bands';
import {EVIDENCE_PROMPT_MEANS, LIMITATIONS, OPEN_METEO_URL, RECENT_MEDIAN_MEANS} from 'wording/limitations';
import {USUAL_MEANS} from 'wording/season';

export const ABOUT_SECTIONS = [
  {
    title: 'What this app shows',
    paragraphs: [
      'River discharge from GloFAS, a global computer model that runs once a day. Past days are archived forecasts, not measurements. Each value is a daily mean, so a short peak can be much higher.',
      RECENT_MEDIAN_MEANS,
      USUAL_MEANS,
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
    paragraphs: [`${EVIDENCE_PROMPT_MEANS} The first band that fits is shown.`, ...Object.values(BAND_RULES)],
  },
  {
    title: 'What leaves this device',
    paragraphs: [
      'Open-Meteo receives the place names that you search for as you type, and the coordinates of the places you fetch, the cells around them and the cells you watch. Like any server it also sees your IP address, and it may keep logs for 90 days.',
      'Nothing else is sent to anyone. Names, notes and markers stay on this device, unless you share a brief, which carries the name, or save a copy, which holds them all. There is no account or analytics, and the app never asks for your location.',
    ],
  },
];

export const CREDITS = {
  text: 'Discharge: GloFAS, Copernicus Emergency Management Service. Places: GeoNames. Both come through Open-Meteo under CC BY 4.0. Medians, percentages, bands and usual ranges are worked out by this app.',
  links: [
    {label: 'Open-Meteo.com', url: OPEN_METEO_URL},
    {label: 'GloFAS', url: 'https://global-flood.emergency.copernicus.eu/'},
    {label: 'GeoNames', url: 'https://www.geonames.org/'},
    {label: 'CC BY 4.0 licence', url: 'https://creativecommons.org/licenses/by/4.0/'},
  ],
};

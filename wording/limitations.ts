export const NOT_A_WARNING = 'modeled, not an official warning';

export const LIMITATIONS =
  'Discharge is modeled on a grid of about 5 km, so a cell may represent a different nearby river. Data can be delayed, missing or revised. ' +
  'This is not an official gauge, emergency alert, evacuation instruction, navigation aid or inundation prediction. ' +
  'Verify with authorities, official warnings and on-site conditions.';

export const BANDS_ARE_PROMPTS = 'Each band is an evidence prompt, not a flood category.';

export const UNCERTAINTY = 'the middle half of the model’s runs: one run in four is higher, and one in four is lower. The later weeks are much less certain.';

export const OPEN_METEO_URL = 'https://open-meteo.com/';

export const SAMPLE_DATA = 'Sample data';

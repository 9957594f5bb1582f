import {scriptedReading} from 'tests/sampleData';
import {notationFor} from 'wording/notation';

export const NOW = Date.parse('2026-11-23T14:05:00Z');
export const TODAY = '2026-11-23';
export const PREFERENCES = {unit: 'm3s', uses24Hours: true};
export const notation = notationFor(PREFERENCES);

/** A reading fetched today. `read(days(91, 100), 160)` is 91 days at 100 m³/s and then one at 160. */
export const read = (...history) => scriptedReading({history: history.flat()}, NOW);

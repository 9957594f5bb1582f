import {z} from 'zod';

import {isNearestCell} from 'river/grid';
import {failureKindSchema, isCellFailure} from 'types/failure';

export type StoredKind = 'watchpoint' | 'series' | 'season' | 'note' | 'settings';

/** Reads the fields that it changes, by the old format's rules, and passes the rest through. */
type Step = z.ZodType<object, z.ZodTypeDef, unknown>;

const fields = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape).passthrough();

const pendingFrom1 = fields({latest: z.number(), latestDate: z.string()}).transform(old => ({...old, flow: old.latest, date: old.latestDate, backBy: null}));

const watchpointFrom1 = fields({
  placeLat: z.number(),
  placeLon: z.number(),
  cellLat: z.number(),
  cellLon: z.number(),
  largerNearby: fields({}).nullable(),
  marker: fields({pending: pendingFrom1.nullable()}).nullable(),
}).transform(old => {
  // Any cell but the nearest was picked from the offers, which answers the question.
  const wasPicked = !isNearestCell({lat: old.placeLat, lon: old.placeLon}, {lat: old.cellLat, lon: old.cellLon});
  const riverCheck = wasPicked ? {state: 'settled'} : old.largerNearby ? {...old.largerNearby, state: 'larger_nearby', cell: null} : {state: 'unchecked'};
  return {...old, cellVersion: 0, riverCheck};
});

const seriesFrom1 = fields({attemptedAt: z.number(), lastError: failureKindSchema.nullable()}).transform(old => {
  const isSuspect = old.lastError !== null && isCellFailure(old.lastError);
  return {...old, failedAloneAt: isSuspect ? old.attemptedAt : null, isAskedAlone: isSuspect};
});

const settingsFrom1 = fields({}).transform(old => ({...old, lastRunResult: null, checksWorkedAt: old.lastBackgroundRun, unit: 'm3s'}));

/** For each kind of record, the step from format 1 to 2, then from 2 to 3, and so on. Never change a released step. */
const STEPS: Record<StoredKind, Step[]> = {
  watchpoint: [watchpointFrom1],
  series: [seriesFrom1],
  season: [],
  note: [],
  settings: [settingsFrom1],
};

export const currentFormat = (kind: StoredKind): number => STEPS[kind].length + 1;

/** Gives `undefined` for a record that a step cannot read. Nothing is written, so a kill loses nothing. */
export const migrate = (kind: StoredKind, format: number, record: unknown): unknown => STEPS[kind].slice(format - 1).reduce((old, step) => step.safeParse(old).data, record);

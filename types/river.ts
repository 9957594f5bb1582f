import {z} from 'zod';

/** A model day in UTC, such as `2026-11-23`. These sort as text. */
export const isoDateSchema = z.string().date();
export type IsoDate = z.infer<typeof isoDateSchema>;

/** Some 30 times the Amazon in flood: anything larger is a broken number. */
export const MAX_FLOW = 1e7;
export const flowSchema = z.number().min(0).max(MAX_FLOW);

export const flowUnitSchema = z.enum(['m3s', 'ft3s']);
export type FlowUnit = z.infer<typeof flowUnitSchema>;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Point {
  lat: number;
  lon: number;
}

export interface Place extends Point {
  id: string;
  label: string;
}

export interface DayValue {
  date: IsoDate;
  kind: 'history' | 'forecast';
  discharge: number | null;
  median: number | null;
  p25: number | null;
  p75: number | null;
}

export interface DayFlow {
  date: IsoDate;
  flow: number;
}

/** Consecutive days, oldest first. `forecastStart` lies outside them when one side is missing. */
export interface Timeline {
  forecastStart: IsoDate;
  days: DayValue[];
}

const percentSchema = z.number().finite().nullable();

export const contextSchema = z.object({
  latest: flowSchema.nullable(),
  latestDate: isoDateSchema.nullable(),
  baselineMedian: flowSchema.nullable(),
  pctOfMedian: percentSchema,
  /** In percent, as is `change3d`. */
  change1d: percentSchema,
  change3d: percentSchema,
  band: z.enum(['steady', 'changing', 'rising', 'high_relative', 'insufficient']),
});
export type Context = z.infer<typeof contextSchema>;
export type Band = Context['band'];

/** One good reply for one cell. */
export interface Reading {
  fetchedAt: number;
  timeline: Timeline;
  context: Context;
}

export interface CellMean {
  cell: Point;
  meanFlow: number | null;
}

export const nearbyFlowSchema = z.object({meanFlow: flowSchema, distanceKm: z.number().min(0).finite()});
export type NearbyFlow = z.infer<typeof nearbyFlowSchema>;

export interface Offer extends NearbyFlow {
  cell: Point;
}

import {z} from 'zod';

import {failureKindSchema} from 'types/failure';
import {contextSchema, flowSchema, flowUnitSchema, isoDateSchema, latitudeSchema, longitudeSchema, nearbyFlowSchema} from 'types/river';

export const COMPARE_SLOTS = [1, 2, 3, 4];
export const MARKER_RANGE = {min: 50, max: 500};

/** Milliseconds since 1970, within what a date can print. */
export const instantSchema = z.number().min(0).max(1e14);

export const sideSchema = z.enum(['above', 'below']);
export type Side = z.infer<typeof sideSchema>;

/** The day on which flow was furthest past the marker, and the latest day if flow was back on the other side by then. */
const crossingSchema = z.object({flow: flowSchema, date: isoDateSchema, pctOfMedian: z.number().finite().nullable(), backBy: isoDateSchema.nullable()});
export type Crossing = z.infer<typeof crossingSchema>;

export const markerRuleSchema = z.object({pct: z.number().int().min(MARKER_RANGE.min).max(MARKER_RANGE.max), direction: sideSchema, notify: z.boolean()});
export type MarkerRule = z.infer<typeof markerRuleSchema>;

const markerSchema = markerRuleSchema.extend({
  lastSide: sideSchema.nullable(),
  /** The model day that `lastSide` was read from. */
  lastSideDate: isoDateSchema.nullable(),
  lastNotifiedAt: instantSchema.nullable(),
  /** A crossing that is stored but not yet announced. */
  pending: crossingSchema.nullable(),
});
export type Marker = z.infer<typeof markerSchema>;

const riverQuestionSchema = z.discriminatedUnion('state', [
  // Format 1 did not keep the larger river's cell.
  nearbyFlowSchema.extend({state: z.literal('larger_nearby'), cell: z.object({lat: latitudeSchema, lon: longitudeSchema}).nullable()}),
  /** The medians of the same days in two replies. */
  z.object({state: z.literal('flow_changed'), before: flowSchema, after: flowSchema}),
]);
export type RiverQuestion = z.infer<typeof riverQuestionSchema>;

/** Whether the cell is the river that the user means. `unchecked`: the flows around it are not known yet. */
const riverCheckSchema = z.union([z.object({state: z.enum(['unchecked', 'settled'])}), riverQuestionSchema]);
export type RiverCheck = z.infer<typeof riverCheckSchema>;

export const watchpointSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  placeLabel: z.string(),
  placeLat: latitudeSchema,
  placeLon: longitudeSchema,
  cellLat: latitudeSchema,
  cellLon: longitudeSchema,
  cellDistanceKm: z.number().min(0).finite(),
  /** Rises when the river changes. It is part of the keys of the series and season, so one write switches all three. */
  cellVersion: z.number().int().min(0),
  riverCheck: riverCheckSchema,
  createdAt: instantSchema,
  compareSlot: z.number().int().min(1).max(COMPARE_SLOTS.length).nullable(),
  marker: markerSchema.nullable(),
});
export type Watchpoint = z.infer<typeof watchpointSchema>;

export const seriesSchema = z.object({
  /** Stale is not stored, because it depends on when you look. */
  status: z.enum(['fresh', 'failed']),
  lastError: failureKindSchema.nullable(),
  /** When this cell itself last failed, if it has since its last good reply. */
  failedAloneAt: instantSchema.nullable(),
  /** It has failed, or was in a request that did, since its last good reply. */
  isAskedAlone: z.boolean(),
  /** The days stay packed as text, so that start-up need not read them. */
  cache: z.object({fetchedAt: instantSchema, context: contextSchema, packedDays: z.string()}).nullable(),
});
export type Series = z.infer<typeof seriesSchema>;

/** What is kept of a cell's past years. `river/season.ts` packs the ranges, and checks each as it reads it. */
export const seasonSchema = z.object({fetchedAt: instantSchema, yearlyPeaks: z.array(flowSchema), packedRanges: z.string()});
export type Season = z.infer<typeof seasonSchema>;

export const noteSchema = z.object({text: z.string(), updatedAt: instantSchema});
export type Note = z.infer<typeof noteSchema>;

const runResultSchema = z.object({refreshed: z.number().int().min(0), missed: z.number().int().min(0), failure: failureKindSchema.nullable()});
export type RunResult = z.infer<typeof runResultSchema>;

export const settingsSchema = z.object({
  backgroundEnabled: z.boolean(),
  lastBackgroundRun: instantSchema.nullable(),
  lastRunResult: runResultSchema.nullable(),
  /** The last background run that did its job, or else when checks were turned on. */
  checksWorkedAt: instantSchema.nullable(),
  unit: flowUnitSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

import {z} from 'zod';

import {failureKindSchema} from 'types/failure';
import {contextSchema, flowSchema, isoDateSchema, nearbyFlowSchema} from 'types/river';

export const COMPARE_SLOTS = [1, 2, 3, 4];
export const MARKER_RANGE = {min: 50, max: 500};

/** Milliseconds since 1970, within what a date can print. */
const instantSchema = z.number().min(0).max(1e14);
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const sideSchema = z.enum(['above', 'below']);
export type Side = z.infer<typeof sideSchema>;

const crossingSchema = z.object({latest: flowSchema, latestDate: isoDateSchema, pctOfMedian: z.number().finite().nullable()});
export type Crossing = z.infer<typeof crossingSchema>;

const markerSchema = z.object({
  pct: z.number().int().min(MARKER_RANGE.min).max(MARKER_RANGE.max),
  direction: sideSchema,
  notify: z.boolean(),
  lastSide: sideSchema.nullable(),
  /** The model day that `lastSide` was read from. */
  lastSideDate: isoDateSchema.nullable(),
  lastNotifiedAt: instantSchema.nullable(),
  /** A crossing that is stored but not yet announced. */
  pending: crossingSchema.nullable(),
});
export type Marker = z.infer<typeof markerSchema>;
export type MarkerRule = Pick<Marker, 'pct' | 'direction' | 'notify'>;

export const watchpointSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  placeLabel: z.string(),
  placeLat: latitudeSchema,
  placeLon: longitudeSchema,
  cellLat: latitudeSchema,
  cellLon: longitudeSchema,
  cellDistanceKm: z.number().min(0).finite(),
  largerNearby: nearbyFlowSchema.nullable(),
  createdAt: instantSchema,
  compareSlot: z.number().int().min(1).max(COMPARE_SLOTS.length).nullable(),
  marker: markerSchema.nullable(),
});
export type Watchpoint = z.infer<typeof watchpointSchema>;

export const seriesSchema = z.object({
  attemptedAt: instantSchema,
  /** Stale is not stored, because it depends on when you look. */
  status: z.enum(['fresh', 'failed']),
  lastError: failureKindSchema.nullable(),
  /** The days stay packed as text, so that start-up need not read them. */
  cache: z.object({fetchedAt: instantSchema, context: contextSchema, packedDays: z.string()}).nullable(),
});
export type Series = z.infer<typeof seriesSchema>;

export const noteSchema = z.object({text: z.string(), updatedAt: instantSchema});
export type Note = z.infer<typeof noteSchema>;

export const settingsSchema = z.object({backgroundEnabled: z.boolean(), lastBackgroundRun: instantSchema.nullable()});
export type Settings = z.infer<typeof settingsSchema>;

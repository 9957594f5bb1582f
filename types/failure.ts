import {z} from 'zod';

/** One cell of a request could have caused these. */
const CELL_FAILURES = ['timeout', 'server', 'rejected', 'garbled', 'no_river'] as const;
/** These come from the connection, the provider's limits or the device, whichever cells were asked for. */
const SHARED_FAILURES = ['offline', 'unreachable', 'interrupted', 'rate_limited', 'minute_limit', 'hour_limit', 'day_limit', 'not_stored'] as const;

export const failureKindSchema = z.enum([...CELL_FAILURES, ...SHARED_FAILURES]);
export type FailureKind = z.infer<typeof failureKindSchema>;

export const isCellFailure = (kind: FailureKind): boolean => CELL_FAILURES.some(other => other === kind);

export class Failure extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

export const kindOfFailure = (error: unknown): FailureKind => (error instanceof Failure ? error.kind : 'garbled');

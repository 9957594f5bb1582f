import {z} from 'zod';

export const failureKindSchema = z.enum(['offline', 'unreachable', 'timeout', 'rate_limited', 'server', 'rejected', 'garbled', 'no_river', 'not_stored']);
export type FailureKind = z.infer<typeof failureKindSchema>;

export class Failure extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

export const kindOfFailure = (error: unknown): FailureKind => (error instanceof Failure ? error.kind : 'garbled');

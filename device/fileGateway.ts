export interface FileGateway {
  /** Hands a file to the user, and keeps no copy of it. */
  offer(name: string, json: string): Promise<void>;
  /** Null if the user picks none. */
  pick(maxBytes: number): Promise<Uint8Array | 'too_large' | null>;
  /** For a file that a kill left behind while it was on offer. */
  discardOffered(): void;
  /** The cache also holds any requests that the system kept. */
  emptyCache(): void;
}

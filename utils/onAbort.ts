/** Unlike a bare listener, this also fires for a signal that has already aborted. */
export const onAbort = (signal: AbortSignal | undefined, listener: () => void): void => (signal?.aborted ? listener() : signal?.addEventListener('abort', listener));

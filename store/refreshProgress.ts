import {greatest} from 'd3-array';
import {create} from 'zustand';

interface Progress {
  done: number;
  total: number;
}

/** `longest` is the run with the most still to do. */
export const useRefreshProgress = create<{activeRuns: number; longest?: Progress}>(() => ({activeRuns: 0}));

const runs = new Map<symbol, Progress>();

/** Null ends the run. */
export const reportProgress = (run: symbol, progress: Progress | null): void => {
  if (progress) {
    runs.set(run, progress);
  } else {
    runs.delete(run);
  }
  useRefreshProgress.setState({activeRuns: runs.size, longest: greatest(runs.values(), ({done, total}) => total - done)});
};

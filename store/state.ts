import {create} from 'zustand';

import {Note, Season, Series, Settings, Watchpoint} from 'types/records';

/** What is stored. A change lands here once its write has succeeded; only a failed refresh shows even if it cannot be written. */
export interface StoredData {
  /** In the order saved. The list keeps its identity through edits, so only an edited row draws again. */
  ids: string[];
  watchpoints: ReadonlyMap<string, Watchpoint>;
  series: ReadonlyMap<string, Series>;
  seasons: ReadonlyMap<string, Season>;
  notes: ReadonlyMap<string, Note>;
  settings: Settings;
  /** Records that could not be read, and whose bytes are kept. */
  damaged: {kind: 'watchpoint' | 'note' | 'settings'; id: string}[];
}

export type LoadFailure = 'unreadable' | 'newer_format';

export interface StoreState extends StoredData {
  load: 'loading' | 'ready' | LoadFailure;
}

export const DEFAULT_SETTINGS: Settings = {backgroundEnabled: false, lastBackgroundRun: null, lastRunResult: null, checksWorkedAt: null, unit: 'm3s'};

export const NO_DATA: StoredData = {ids: [], watchpoints: new Map(), series: new Map(), seasons: new Map(), notes: new Map(), settings: DEFAULT_SETTINGS, damaged: []};

export const useStore = create<StoreState>(() => ({load: 'loading', ...NO_DATA}));

/** In the order saved. */
export const listWatchpoints = ({watchpoints}: StoredData): Watchpoint[] => [...watchpoints.values()];

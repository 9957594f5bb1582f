import {sort} from 'd3-array';
import {create} from 'zustand';

import {Note, Series, Settings, Watchpoint} from 'types/records';

/** A mirror of storage. It changes only after a write has succeeded. */
export interface StoredData {
  watchpoints: Record<string, Watchpoint>;
  series: Record<string, Series>;
  notes: Record<string, Note>;
  settings: Settings;
  /** Records that could not be read, and whose bytes are left as they are. */
  damaged: {kind: 'watchpoint' | 'note' | 'settings'; id: string}[];
}

export type LoadFailure = 'unreadable' | 'newer_format';

export interface StoreState extends StoredData {
  load: 'loading' | 'ready' | LoadFailure;
}

export const emptyData = (): StoredData => ({watchpoints: {}, series: {}, notes: {}, settings: {backgroundEnabled: false, lastBackgroundRun: null}, damaged: []});

export const useStore = create<StoreState>(() => ({load: 'loading', ...emptyData()}));

export const inSavedOrder = (watchpoints: StoredData['watchpoints']): Watchpoint[] => sort(Object.values(watchpoints), watchpoint => watchpoint.createdAt);

import {createStore, StoreApi} from 'zustand';

export interface SelectionState {
  index: number;
  /** Trails `index` until the finger lifts, so that a drag updates as little as it can. */
  restingIndex: number;
}

/** The selected day lives outside React, so a drag renders the readout's strings and nothing else. */
export type Selection = StoreApi<SelectionState>;

export const createSelection = (index: number): Selection => createStore(() => ({index, restingIndex: index}));

export const restOn = (selection: Selection, index: number): void => selection.setState({index, restingIndex: index}, true);

export const stepBy = (selection: Selection, days: number, dayCount: number): void => restOn(selection, Math.max(0, Math.min(dayCount - 1, selection.getState().index + days)));

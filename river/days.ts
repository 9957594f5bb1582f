import {millisecondsInDay} from 'date-fns/constants';

import {IsoDate} from 'types/river';

export const HISTORY_DAYS = 92;
export const FORECAST_DAYS = 30;

/** The model's day at an instant, the same on every phone. */
export const modelDay = (instant: number): IsoDate => new Date(instant).toISOString().slice(0, 10);

export const shiftDay = (date: IsoDate, days: number): IsoDate => modelDay(Date.parse(date) + days * millisecondsInDay);

export const daysBetween = (from: IsoDate, to: IsoDate): number => (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

export const laterDay = (a: IsoDate, b: IsoDate): IsoDate => (a > b ? a : b);

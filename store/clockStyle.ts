import {create} from 'zustand';

import {uses24HourClock} from 'device/clockStyle';

/** It can change in system settings at any time, so it is never stored. */
export const useUses24Hours = create(uses24HourClock);

export const recheckClockStyle = (): void => useUses24Hours.setState(uses24HourClock(), true);

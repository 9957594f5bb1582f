export const MIN_BASELINE_DAYS = 14;

/** In percent. */
export const BAND_THRESHOLDS = {highRelative: 150, rising3d: 15, changing1d: 5, changing3d: 10};

/** In m³/s. Less than this in a dry bed is only a trace. */
export const FLOWING_FROM = 0.1;

/** In m³/s. Less than this may be a minor stream. */
export const RIVER_FROM = 1;

const FLOAT_ERROR = 1e-9;

/** Inclusive, and true for 0.3 ÷ 0.2, which floats make 1.4999999999999998. */
export const reaches = (value: number, threshold: number): boolean => value >= threshold - FLOAT_ERROR;

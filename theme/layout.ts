export const CARD_PADDING = 16;
export const CARD_GAP = 8;
export const RADIUS = 8;
export const TOUCH_TARGET = 44;

/** On a tablet, content keeps to a column that is comfortable to read. */
export const MAX_CONTENT_WIDTH = 720;

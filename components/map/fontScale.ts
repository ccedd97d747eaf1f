/** Keeps a coordinate axis or a label over the map on one line at a width of 320 px. */
export const MAX_SINGLE_LINE_FONT_SCALE = 1.4;

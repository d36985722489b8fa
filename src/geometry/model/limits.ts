/** Upper bound of a typed length and of a coordinate's absolute value. */
export const MAX_LENGTH = 1e6;
export const MAX_EXPRESSION_LENGTH = 100;
export const MAX_TITLE_LENGTH = 60;
export const MAX_SHAPE_COUNT = 500;
export const MAX_POLYGON_VERTEX_COUNT = 1000;
export const MAX_DRAWING_VERTEX_COUNT = 10_000;
export const MAX_REGION_PART_COUNT = 20;
/** Android's AsyncStorage cannot read back a row above about 2 MB. */
export const MAX_DRAWING_BYTE_COUNT = 1_500_000;
export const MAX_PRECISION = 6;
export const MIN_ZOOM = 0.1;
export const MAX_ZOOM = 10;
export const MIN_LINE_WIDTH = 0.5;
export const MAX_LINE_WIDTH = 8;
export const MIN_LABEL_SIZE = 10;
export const MAX_LABEL_SIZE = 24;

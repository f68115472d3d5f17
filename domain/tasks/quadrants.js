/** 1 is urgent and important, 2 is important, 3 is urgent, 4 is neither. */
export const QUADRANTS = [1, 2, 3, 4];
export const DEFAULT_QUADRANT = 2;

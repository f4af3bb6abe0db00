// Each is a list of lines through points, in fractions of a box from its top left.

// prettier-ignore
export const TICK = [[[0.14, 0.56], [0.39, 0.82], [0.87, 0.18]]];

// prettier-ignore
export const CROSS = [[[0.18, 0.18], [0.82, 0.82]], [[0.82, 0.18], [0.18, 0.82]]];

// prettier-ignore
export const SQUARE = [[[0.15, 0.15], [0.85, 0.15], [0.85, 0.85], [0.15, 0.85]]];

// prettier-ignore
export const DIAMOND = [[[0.5, 0.1], [0.9, 0.5], [0.5, 0.9], [0.1, 0.5]]];

// prettier-ignore
export const STAR = [[[0.5, 0.05], [0.78, 0.9], [0.05, 0.37], [0.95, 0.37], [0.22, 0.9]]];

// prettier-ignore
export const NOTE_BUBBLE = [[[0.05, 0.07], [0.95, 0.07], [0.95, 0.74], [0.48, 0.74], [0.24, 0.95], [0.24, 0.74], [0.05, 0.74]]];

// prettier-ignore
export const NOTE_LINES = [[[0.24, 0.3], [0.76, 0.3]], [[0.24, 0.51], [0.6, 0.51]]];

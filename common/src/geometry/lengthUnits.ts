export const POINTS_PER_INCH = 72;
export const MILLIMETRES_PER_INCH = 25.4;

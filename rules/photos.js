/** Sharp in the app's largest frame for a dish or a treatment, 92 points, at three pixels a point. */
export const CATALOGUE_PICTURE_PIXELS = 480;

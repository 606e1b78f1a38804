/** The longest side that is kept of a catalogue picture. */
export const CATALOGUE_PICTURE_PIXELS = 1600;

/** So small that it arrives at once, and is shown blurred until the picture does. */
export const BLUR_WIDTH = 24;

/** The narrower copies that are stored beside it. */
export const PICTURE_WIDTHS = [BLUR_WIDTH, 240, 480, 840, 1200];

/** The narrowest copy that fills this many pixels, or else the widest. */
export const pictureWidthFor = (pixels) =>
  PICTURE_WIDTHS.find((width) => width >= pixels) ?? PICTURE_WIDTHS.at(-1);

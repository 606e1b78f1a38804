const navy = (opacity) => `rgba(15, 42, 79, ${opacity})`;

// The least that keeps white words at 4.5:1 on a white photograph.
const LEGIBLE = navy(0.64);

/** For `gradient`. */
export const washes = {
  aboveWords: `linear-gradient(${navy(0)}, ${navy(0.08)} 25%, ${navy(0.28)} 55%, ${navy(0.54)} 82%, ${LEGIBLE})`,
  underWords: `linear-gradient(${LEGIBLE}, ${navy(0.88)})`,
  noPicture: 'linear-gradient(160deg, #2F6796, #173B6C)',
};

/** For a control that lies on a photograph's scrim. */
export const glass = { faint: 'rgba(255, 255, 255, 0.08)', edge: 'rgba(255, 255, 255, 0.28)' };

let aheadOfDeviceMs = 0;

/** Milliseconds by the server's clock, whatever the device's is set to. */
export const now = () => Date.now() + aheadOfDeviceMs;

export function setClockCorrection(milliseconds) {
  aheadOfDeviceMs = milliseconds;
}

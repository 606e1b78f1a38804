// The app's colours that are also needed outside it: on icons, the splash and the web manifest.

export const NAVY = '#173B6C';

export const GROUND = '#F4F7FB';

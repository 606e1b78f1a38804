import { bundled } from './bundled';

/** A phone's app has every language with it. */
export const stringsAtStart = bundled;

export const fetchStrings = async (language) => bundled[language];

import '../api/shell/sync';
import * as signedIn from '../navigation/signedIn';

/** A phone's app has all its code with it. */
export function prefetchSignedInCode() {}

export const signedInCode = () => signedIn;

// Only what signing in needs. The rest arrives with the signed-in screens; see src/split/.
import enCommon from './en/common.json';
import enSignIn from './en/signIn.json';
import idCommon from './id/common.json';
import idSignIn from './id/signIn.json';

export const en = { common: enCommon, signIn: enSignIn };
export const id = { common: idCommon, signIn: idSignIn };

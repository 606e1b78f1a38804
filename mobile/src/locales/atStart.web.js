// Only what signing in needs. The rest arrives with the signed-in screens; see src/split/.
import enCommon from './en/common.json';
import enIdentity from './en/identity.json';
import idCommon from './id/common.json';
import idIdentity from './id/identity.json';

export const en = { common: enCommon, identity: enIdentity };
export const id = { common: idCommon, identity: idIdentity };

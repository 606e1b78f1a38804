import { startUpkeep } from '../../upkeep.js';

/** Does once each chore that a running server does by itself. */
export const doChores = ({ ctx }) => startUpkeep(ctx)();

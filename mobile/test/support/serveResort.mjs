// The real server with the sample resort, in a process of its own. It stops with its parent.
import { startResort } from '../../../server/test/support/startResort.js';

const resort = await startResort();
process.on('message', async (who) => process.send((await resort.as(who)).token));
process.on('disconnect', resort.stop);
process.send(resort.url);

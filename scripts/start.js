import { installPackages, startWebBuild } from './steps.js';

await installPackages(startWebBuild);

// In this process, so that stopping `npm start` stops the server cleanly.
process.argv.splice(2, 0, 'demo');
await import('../server/cli/concierge.js');

import { buildWebApp, installPackages } from './steps.js';

installPackages();
buildWebApp();

// In this process, so that stopping `npm start` stops the server cleanly.
process.argv.splice(2, 0, 'demo');
await import('../server/cli/concierge.js');

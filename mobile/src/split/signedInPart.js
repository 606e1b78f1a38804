import '../api/sync';

export const routeFiles = require.context('../../app', true, /^\.\/(\(guest\)|staff)\/.*\.jsx$/);

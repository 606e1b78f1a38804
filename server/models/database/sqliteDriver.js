import { createRequire } from 'node:module';

/**
 * better-sqlite3 13 carries its binaries, so it needs no install script, but it crashes below
 * Node-API 10. Version 12 serves Node 20, and must be built; it can abort on Node 24.19 and later.
 */
export const driverMustBeBuilt = Number(process.versions.napi) < 10;

const require = createRequire(import.meta.url);
let Database;

// Both are optional packages, so that each Node can install without the one that it does not use.
function loadDriver() {
  try {
    const Driver = require(driverMustBeBuilt ? 'better-sqlite3' : 'better-sqlite3-13');
    new Driver(':memory:').close();
    return Driver;
  } catch (cause) {
    const needs = driverMustBeBuilt ? ', with python3, make and a C++ compiler at hand' : '';
    throw new Error(
      `SQLite is not installed for Node ${process.versions.node}. Install the concierge again${needs}.`,
      { cause },
    );
  }
}

export function connectSqlite(file, options) {
  Database ??= loadDriver();
  return new Database(file, options);
}

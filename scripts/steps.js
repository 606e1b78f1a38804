// These run before anything is installed, so they use only what Node has.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import '../server/cli/requireNode.js';
import { driverMustBeBuilt } from '../server/models/database/sqliteDriver.js';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Says what it is doing, runs it in the repository, and stops everything if it fails. */
export function step(saying, [command, ...args], env = {}) {
  if (saying) console.log(`\n▸ ${saying}`);
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    shell: process.platform === 'win32',
  });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

function packagesIn(lockfile) {
  const path = join(root, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isMissing = ([path, wanted]) =>
    path.includes('node_modules/') &&
    !wanted.optional &&
    installed[path]?.version !== wanted.version;
  return !Object.entries(packagesIn('package-lock.json')).some(isMissing) && sqliteOpens();
}

/** False after a build that was cut short, or after a change of Node. */
function sqliteOpens() {
  const driver = new URL('../server/models/database/sqliteDriver.js', import.meta.url);
  const probe = `import(${JSON.stringify(driver)}).then((each) => each.connectSqlite(':memory:'))`;
  return spawnSync(process.execPath, ['--eval', probe]).status === 0;
}

/** `meanwhile` is called once the packages are there, since SQLite may then compile for a minute. */
export function installPackages(meanwhile = () => {}) {
  if (isInstalled()) return meanwhile();
  // The scripts would make a release build of the web app, and a driver that only Node 20 uses.
  step('Installing packages.', ['npm', 'ci', '--include=dev', '--ignore-scripts', '--no-audit']);
  const result = meanwhile();
  if (driverMustBeBuilt)
    step('Building SQLite for Node 20.', ['npm', 'rebuild', 'better-sqlite3'], { JOBS: 'max' });
  return result;
}

export const buildWebApp = () => step(null, ['node', 'scripts/buildWeb.js']);

/** As `buildWebApp`, in the background. */
export async function startWebBuild() {
  const build = spawn(process.execPath, ['scripts/buildWeb.js'], { cwd: root, stdio: 'inherit' });
  const [status] = await once(build, 'exit');
  if (status !== 0) process.exit(status ?? 1);
}

// These run before anything is installed, so they use only what Node has.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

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

export function installPackages() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isMissing = ([path, wanted]) =>
    path.includes('node_modules/') &&
    !wanted.optional &&
    installed[path]?.version !== wanted.version;
  if (Object.entries(packagesIn('package-lock.json')).some(isMissing)) {
    step('Installing packages. The first time, this takes a few minutes.', [
      'npm',
      'ci',
      '--include=dev',
    ]);
  }
}

export const buildWebApp = () => step(null, ['node', 'scripts/buildWeb.js']);

import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const BUILD = fileURLToPath(new URL('../../scripts/buildWeb.js', import.meta.url));

export default function buildFirst() {
  execFileSync(process.execPath, [BUILD], { stdio: 'inherit' });
}

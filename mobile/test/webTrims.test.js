import { spawnSync } from 'node:child_process';
import path from 'node:path';

test('a build fails on the trims that met no file, and names only those', () => {
  const build = `
    const { resolveRequest } = require('./metro.config').resolver;
    const filePath = '/node_modules/axios/lib/adapters/fetch.js';
    console.log(resolveRequest({ resolveRequest: () => ({ filePath }) }).type);
    process.exit(0);`;
  const { status, stdout, stderr } = spawnSync(process.execPath, ['-e', build], {
    cwd: path.join(__dirname, '..'),
    encoding: 'utf8',
    env: { ...process.env, WEB_EXPORT: '1' },
  });

  expect(stdout.trim()).toBe('empty');
  expect(status).toBe(1);
  expect(stderr).toMatch(/match nothing[^]*zod/);
  expect(stderr).not.toContain('axios');
});

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results/runs',
  globalSetup: './e2e/support/buildFirst.js',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: Math.max(2, availableParallelism() - 1),
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: launchOptions() },
});

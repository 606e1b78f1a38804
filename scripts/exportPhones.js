// Bundles the app for iOS and Android, which catches what only the web or only Node would accept.
import { SAMPLE_RELEASE } from './sampleRelease.js';
import { expoExport } from './web/expoExport.js';

// For Linux, the hermes-compiler package holds only an x86-64 program.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const options = ['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phones'];
expoExport(hasCompiler ? options : [...options, '--no-bytecode'], SAMPLE_RELEASE);
console.log(
  hasCompiler
    ? 'The phone bundles are in mobile/dist/phones, as Hermes bytecode.'
    : 'The phone bundles are in mobile/dist/phones, as JavaScript: this machine has no Hermes compiler.',
);

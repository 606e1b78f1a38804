// Writes the Order board's chime: two bell notes, as a small 16-bit mono WAV file.
import { writeFileSync } from 'node:fs';

const RATE = 11_025;
const SECONDS = 1.1;
const NOTES = [
  { hertz: 1047, startsAt: 0 },
  { hertz: 1568, startsAt: 0.18 },
];

function bell(hertz, age) {
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  const loudness = Math.min(1, age / 0.005) * Math.exp(-5.5 * age);
  return loudness * (0.52 * Math.sin(phase) + 0.16 * Math.sin(2 * phase));
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) => {
  const levels = NOTES.map(({ hertz, startsAt }) => bell(hertz, index / RATE - startsAt));
  return 32_767 * levels.reduce((sum, level) => sum + level);
});

const chunk = (name, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), Buffer.from(Uint32Array.of(body.length).buffer), body]);
};
const format = [
  Uint16Array.of(1, 1), // PCM, one channel
  Uint32Array.of(RATE, RATE * 2), // samples and bytes a second
  Uint16Array.of(2, 16), // bytes and bits a sample
].map(({ buffer }) => Buffer.from(buffer));

writeFileSync(
  new URL('../mobile/assets/sounds/chime.wav', import.meta.url),
  chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', ...format),
    chunk('data', Buffer.from(samples.buffer)),
  ),
);

// Importing this stops the process on a Node that `engines` in package.json does not allow.
const OLDEST_MINOR = { 20: 19, 22: 14 };

const { node } = process.versions;
const [major, minor] = node.split('.').map(Number);
const isSupported = major >= 24 || minor >= OLDEST_MINOR[major];

if (!isSupported) {
  console.error(
    `The concierge needs Node 20 (from 20.19), 22 (from 22.14), or 24 or later, but this is ${node}: install the current LTS from nodejs.org.`,
  );
  process.exit(1);
}

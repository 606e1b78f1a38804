// src/locales/ for what runs without Metro: the web build, the check of the strings, and Jest.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const LOCALES = path.join(__dirname, 'src/locales');

const readAreas = (folder) =>
  Object.fromEntries(
    readdirSync(folder)
      .filter((file) => file.endsWith('.json'))
      .map((file) => [path.parse(file).name, JSON.parse(readFileSync(path.join(folder, file)))]),
  );

/** `{language: {area: strings}}` */
module.exports = () =>
  Object.fromEntries(
    readdirSync(LOCALES, { withFileTypes: true })
      .filter((entry) => entry.isDirectory())
      .map(({ name }) => [name, readAreas(path.join(LOCALES, name))]),
  );

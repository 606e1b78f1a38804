const files = require.context('.', true, /^\.\/\w+\/\w+\.json$/);

/** Every folder here, as `{language: {area: strings}}`. */
export const bundled = {};

for (const file of files.keys()) {
  const [language, area] = file.match(/\w+/g);
  bundled[language] = { ...bundled[language], [area]: files(file) };
}

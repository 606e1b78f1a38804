import { withRefusals } from '@concierge/rules/english/index';

const files = require.context('.', true, /^\.\/\w+\/\w+\.json$/);
const strings = {};

for (const file of files.keys()) {
  const [language, area] = file.match(/\w+/g);
  strings[language] = { ...strings[language], [area]: files(file) };
}

/** Every folder here, as `{language: {area: strings}}`. */
export const bundled = withRefusals(strings);

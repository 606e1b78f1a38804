import path from 'node:path';

import { root } from './steps.js';

/** Lowest first: an area imports only those before it. See docs/develop/architecture.md. */
export const AREAS = [
  'resort',
  'translations',
  'guests',
  'photos',
  'notices',
  'signIn',
  'menu',
  'dietary',
  'charges',
  'messages',
  'requests',
  'villas',
  'orders',
  'bookings',
  'guide',
  'catalogue',
  'stays',
  'inbox',
  'imports',
  'reports',
  'operations',
  'shell',
];

// In each layer an area is one file or one folder of its name.
const IN_A_LAYER =
  /^(?:rules|server\/(?:controllers|models)|server(?=\/imports\/)|mobile\/src\/(?:screens|api(?:\/outbox)?))\/([^/.]+)/;

/** The area of a file in one of the layers, or else the name of a file that every area shares. */
const nameOf = (file) => path.relative(root, file).split(path.sep).join('/').match(IN_A_LAYER)?.[1];

function fileNamedBy(source, importer) {
  if (source.startsWith('.')) return path.resolve(path.dirname(importer), source);
  if (source.startsWith('@concierge/')) return path.join(root, source.replace('@concierge', ''));
  return path.join(root, 'node_modules', source);
}

/** An ESLint rule. A shared file is below every area, and the index of a layer above them all. */
export const importsOneWay = {
  meta: {
    messages: {
      upwards:
        '{{from}} may not import {{to}}, which is later in scripts/areas.js. Have a use case above both call each in turn.',
    },
  },
  create({ filename, report }) {
    const from = nameOf(filename);
    if (!from || from === 'index') return {};

    function check({ source }) {
      const to = source?.value && nameOf(fileNamedBy(source.value, filename));
      if (AREAS.indexOf(to) > AREAS.indexOf(from))
        report({ node: source, messageId: 'upwards', data: { from, to } });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check,
    };
  },
};

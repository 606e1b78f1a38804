// Tells the router of every route file, though only the first part's have arrived.
import { createElement } from 'react';
import allFiles from '../../dist/routeFiles.json';
import { signedInRoute } from './signedInCode';

const firstPart = require.context('../../app', true, /^\.\/(?!\(guest\)\/|staff\/).*\.jsx$/);

// The guards open only once a session has, and by then the second part has arrived.
const standIn = (file) => ({ default: (props) => createElement(signedInRoute(file), props) });

export const routes = Object.assign(
  (file) => (firstPart.keys().includes(file) ? firstPart(file) : standIn(file)),
  { keys: () => allFiles },
);

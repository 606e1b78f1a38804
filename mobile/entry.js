// Not index.js: the web build's parts are named after their files, and one of them is an index.
import './src/split/firstStrings';
import './src/split/signedInCode';
import './src/split/start';

export { ImportScreen as default } from '../../src/screens/imports/ImportScreen';

export { SignedInLayout as default } from '../../src/screens/shell/SignedInLayout';

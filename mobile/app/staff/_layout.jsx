export { SignedInLayout as default } from '../../src/screens/root/SignedInLayout';

export { AuthLayout as default } from '../../src/screens/root/AuthLayout';

export { NeedsScreen as default } from '../../../src/screens/dietary/NeedsScreen';

export { StatementScreen as default } from '../../../src/screens/charges/StatementScreen';

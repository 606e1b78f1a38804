export { RecordScreen as default } from '../../../../src/screens/catalogue/RecordScreen';

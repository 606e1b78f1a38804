export { RecordListScreen as default } from '../../../../src/screens/catalogue/RecordListScreen';

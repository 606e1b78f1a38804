export { RecordScreen as default } from '../../../../src/screens/admin/RecordScreen';

export { RecordListScreen as default } from '../../../../src/screens/admin/RecordListScreen';

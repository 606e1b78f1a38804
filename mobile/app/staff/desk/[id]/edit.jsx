export { EditStayScreen as default } from '../../../../src/screens/desk/EditStayScreen';

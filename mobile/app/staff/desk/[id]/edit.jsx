export { EditStayScreen as default } from '../../../../src/screens/stays/EditStayScreen';

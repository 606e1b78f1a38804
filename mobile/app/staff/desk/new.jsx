export { NewStayScreen as default } from '../../../src/screens/desk/NewStayScreen';

export { NewStayScreen as default } from '../../../src/screens/stays/NewStayScreen';

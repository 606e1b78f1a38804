export { View as MenuCell } from 'react-native';

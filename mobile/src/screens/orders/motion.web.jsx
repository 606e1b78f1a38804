import { View } from 'react-native';

// CSS animations keep Reanimated out of the web's download. They are in public/index.html, because
// keyframes that arrive later make the browser restyle the whole page.

export const Pulse = ({ style }) => <View dataSet={{ pulse: true }} style={style} />;

export const Appear = (props) => <View dataSet={{ appear: true }} {...props} />;

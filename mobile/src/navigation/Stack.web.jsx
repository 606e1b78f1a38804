// The library's own views bring headers and animations, and the web app has neither.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Layer } from './Layer.web';

function StackNavigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => (
      <Layer key={key} isCovered={index !== state.index}>
        {descriptors[key].render()}
      </Layer>
    )),
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();

import { Redirect } from '../../navigation';

/** Where a closed guard leaves the app. "/" is each person's own first screen. */
export function StartScreen() {
  return <Redirect href="/" />;
}

import { useMutation } from '@tanstack/react-query';
import { Button, confirm, toastError } from '../../components';

/** A button that asks its `question`, if it has one, and then is busy until `action` is done. */
export function ActionButton({ action, question, ...props }) {
  const { mutate, isPending } = useMutation({ mutationFn: () => action(), onError: toastError });

  async function press() {
    if (!question || (await confirm(question))) mutate();
  }
  return <Button loading={isPending} onPress={press} {...props} />;
}

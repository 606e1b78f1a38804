import { Button, confirm } from '../../components';

/** Asks `question`, as `confirm` takes it, before it acts. */
export function DangerButton({ question, onConfirm, ...props }) {
  async function ask() {
    if (await confirm({ ...question, destructive: true })) onConfirm();
  }
  return <Button compact variant="danger" onPress={ask} {...props} />;
}

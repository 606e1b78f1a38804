import { confirm } from '../../stores/feedback';

/** One thing that a change to a stay would cancel or close, in a line. */
export function describeConsequence({ kind, guestName, name, at, requestKind }, { t, format }) {
  const what = requestKind
    ? [t(`requests.kinds.${requestKind}`), name].filter(Boolean).join(': ')
    : name;
  return t(`stays.consequences.${kind}`, { what, guestName, when: at && format.dateTime(at) });
}

/**
 * Sends a change to a stay as `send({ acceptedConsequences })`. If the server names things that it
 * would take away, they are listed first. Resolves with the reply, or null if turned down.
 */
export async function askingConsequences(send, words, acceptedConsequences = []) {
  try {
    return await send({ acceptedConsequences });
  } catch (error) {
    const { consequences } = error;
    if (!consequences) throw error;
    const isAccepted = await confirm({
      title: words.t('stays.consequences.title'),
      message: consequences.map((each) => describeConsequence(each, words)).join('\n\n'),
      confirmLabel: words.t('stays.consequences.accept'),
      cancelLabel: words.t('stays.consequences.decline'),
      destructive: true,
    });
    const ids = consequences.map(({ id }) => id);
    return isAccepted ? askingConsequences(send, words, ids) : null;
  }
}

import { useSavedReplies } from '../../api/messages';
import { Chip, ChipRow } from '../../components';
import { usePerson } from '../../stores/session';

const LONGEST_LABEL = 32;

const shortened = (text) => {
  const letters = Array.from(text);
  return letters.length > LONGEST_LABEL ? `${letters.slice(0, LONGEST_LABEL - 2).join('')}…` : text;
};

/** Offered while nothing is typed. A tap fills the field, to be read or changed before it is sent. */
export function SavedReplyChips({ draft }) {
  const { department } = usePerson();
  const replies = useSavedReplies().data?.filter((reply) => reply.department === department);
  if (draft.text || !replies?.length) return null;
  return (
    <ChipRow>
      {replies.map(({ id, text }) => (
        <Chip key={id} label={shortened(text)} onPress={() => draft.setText(text)} />
      ))}
    </ChipRow>
  );
}

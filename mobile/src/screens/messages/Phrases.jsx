import { ANSWERS, DISH_PHRASE, PHRASES } from '@concierge/rules/phrases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queue } from '../../api/outbox/messages';
import { Button, ChipRow, Notice, Row, RowGroup, Sheet, toastError } from '../../components';
import { i18n } from '../../locales';
import { useStayEnded } from '../../stores/session';
import { messageText } from '../../utils/messageText';

/** `body` is what the guest read, for whatever doesn't know the phrase. */
const sendPhrase = (department, phrase) =>
  queue('message', { department, phrase, body: messageText(i18n.t, { phrase, body: '' }) });

/** Things that a guest can say with a tap, and that staff read in their own language. */
export function Phrases({ department }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const wordsOf = (code) => t(`messages.phrases.${code}`);
  if (useStayEnded()) return null;

  function send(code) {
    setOpen(false);
    sendPhrase(department, { code }).catch(toastError);
  }

  return (
    <>
      <Button
        compact
        variant="link"
        icon="translate"
        label={t('messages.phrase.open')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('messages.phrase.title')} onClose={() => setOpen(false)}>
        <RowGroup>
          {PHRASES[department].map((code) => (
            <Row key={code} title={wordsOf(code)} onPress={() => send(code)} />
          ))}
        </RowGroup>
        <ChipRow
          wrap
          options={ANSWERS.map((code) => ({ value: code, label: wordsOf(code) }))}
          onChange={send}
        />
      </Sheet>
    </>
  );
}

export function AskAboutDish({ item }) {
  const { t } = useTranslation();
  const [isAsked, setAsked] = useState(false);

  async function ask() {
    setAsked(true);
    try {
      await sendPhrase('kitchen', { code: DISH_PHRASE, dish: (item.original ?? item).name });
    } catch (error) {
      setAsked(false);
      toastError(error);
    }
  }

  if (isAsked) return <Notice role="status" icon="check" message={t('messages.phrase.asked')} />;
  return (
    <Button
      compact
      variant="secondary"
      icon="chat-question-outline"
      label={t('messages.phrase.askAboutDish')}
      onPress={ask}
    />
  );
}

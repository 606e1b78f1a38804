import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { chooseGuest } from '../../api/signIn/signIn';
import { Notice, Row, RowGroup } from '../../components';
import { startSession } from '../../stores/session';
import { SignInFrame } from './SignInFrame';

export function PartyChooser({ reply, onStartOver }) {
  const { t } = useTranslation();
  const choice = useMutation({
    mutationFn: async (guestId) => startSession(await chooseGuest(reply, guestId)),
  });

  return (
    <SignInFrame
      title={t('signIn.chooser.title')}
      subtitle={t('signIn.chooser.subtitle')}
      backLabel={t('signIn.chooser.startOver')}
      onBack={onStartOver}
    >
      <RowGroup>
        {[reply.guest, ...reply.alsoMatches].map(({ id, name }) => (
          <Row
            key={id}
            icon="account-outline"
            title={name}
            disabled={choice.isPending}
            onPress={() => choice.mutate(id)}
          />
        ))}
      </RowGroup>
      {choice.error && (
        <Notice
          role="alert"
          tone="danger"
          icon="alert-circle-outline"
          message={
            choice.error.status === 404 ? t('signIn.chooser.tooLate') : describeError(choice.error)
          }
        />
      )}
    </SignInFrame>
  );
}

import { spaceCode } from '@concierge/rules/codes';
import { chooseLanguage, languagesFor } from '@concierge/rules/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResort } from '../../api/resort';
import { fetchWelcomeCard, reissueCode, unlockStay } from '../../api/stays';
import { Card, ChipRow, Inline, Notice, SectionHeading, Stack, Text } from '../../components';
import { printHtml } from '../../services/print';
import { languageName } from '../../utils/languageName';
import { ActionButton } from './ActionButton';
import { welcomeCardHtml } from './welcomeCardHtml';

export function WelcomeCardSection({ stay }) {
  const { t } = useTranslation();
  const resort = useResort();
  const [chosen, choose] = useState();
  const language = chooseLanguage([chosen, ...stay.guests.map((guest) => guest.language)]);
  const languages = languagesFor('guest').map(({ code }) => ({
    value: code,
    label: languageName(t, code),
  }));

  async function print() {
    const card = await fetchWelcomeCard(stay.id);
    await printHtml(await welcomeCardHtml({ card, stay, resort, language }));
  }

  return (
    <>
      <SectionHeading title={t('stays.stay.card.heading')} />
      <Card>
        <Stack gap="md">
          <Text variant="title" color="navy" center selectable style={styles.code}>
            {spaceCode(stay.code)}
          </Text>
          {stay.isLocked && (
            <Notice tone="warning" icon="lock-outline" message={t('stays.desk.unlock.paused')}>
              <ActionButton
                compact
                variant="secondary"
                label={t('stays.desk.unlock.submit')}
                action={() => unlockStay(stay.id)}
              />
            </Notice>
          )}
          <ChipRow wrap options={languages} value={language} onChange={choose} />
          <Inline wrap>
            <ActionButton
              compact
              variant="navy"
              icon="printer-outline"
              label={t('stays.stay.card.print')}
              action={print}
              style={styles.half}
            />
            <ActionButton
              compact
              variant="secondary"
              label={t('stays.stay.card.reissue')}
              question={{
                title: t('stays.stay.card.reissueTitle'),
                message: t('stays.stay.card.reissueMessage'),
                confirmLabel: t('stays.stay.card.reissueConfirm'),
                destructive: true,
              }}
              action={() => reissueCode(stay.id)}
              style={styles.half}
            />
          </Inline>
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  half: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});

import { DEPARTMENTS } from '@concierge/rules/departments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePassThread } from '../../api/inbox';
import { useSettleThread } from '../../api/messages';
import { Button, Inline, Row, RowGroup, Sheet, Text } from '../../components';
import { DEPARTMENT_ICONS } from '../messages/departmentIcons';

function PassSheet({ thread, onClose }) {
  const { t } = useTranslation();
  const pass = usePassThread(thread);
  const passTo = (department) => pass.isPending || pass.mutate(department, { onSettled: onClose });

  return (
    <Sheet visible title={t('inbox.pass.open')} onClose={onClose}>
      <Text variant="small">{t('inbox.pass.hint')}</Text>
      <RowGroup>
        {DEPARTMENTS.filter((department) => department !== thread.department).map((department) => (
          <Row
            key={department}
            icon={DEPARTMENT_ICONS[department]}
            title={t(`common.departments.${department}`)}
            subtitle={department === 'housekeeping' ? t('inbox.pass.asRequest') : undefined}
            onPress={() => passTo(department)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The ways to end a thread's wait, other than a reply. */
export function WaitingActions({ thread }) {
  const { t } = useTranslation();
  const settle = useSettleThread();
  // The thread as it was when the sheet came to cover it.
  const [passing, setPassing] = useState(null);
  const look = { compact: true, variant: 'secondary', style: styles.action };

  return (
    <Inline wrap>
      <Button {...look} label={t('inbox.pass.open')} onPress={() => setPassing(thread)} />
      <Button
        {...look}
        label={t('messages.thread.settle')}
        loading={settle.isPending}
        onPress={() => settle.mutate(thread)}
      />
      {passing && <PassSheet thread={passing} onClose={() => setPassing(null)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMarkNoticeSeen, useNotices } from '../../api/notices';
import { Button, IconButton, Inline, Notice, toastError } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { router } from '../../navigation';
import { useSessionInDoubt } from '../../stores/connection';
import { useStayEnded } from '../../stores/session';
import { noticeKinds } from './noticeKinds';

const Answer = (props) => <Button compact variant="secondary" style={styles.answer} {...props} />;

export function UnseenNotice({ notice: { id, kind, details, createdAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCramped } = useLayout();
  const markSeen = useMarkNoticeSeen(id);
  const { title, message, tone, path } = noticeKinds[kind](details, { t, format });
  const { byName, byDepartment } = details;
  const who = byDepartment ? t(`common.departments.${byDepartment}`) : byName;
  const byline = [who, format.relativeTime(createdAt)].filter(Boolean).join(' · ');
  const words = { role: 'alert', icon: 'bell-outline', tone, title };
  const open = { label: t('notices.open'), onPress: () => router.push(path) };
  const seen = {
    label: t('notices.seen'),
    onPress: () => markSeen.mutateAsync().catch(toastError),
  };

  // A headline alone takes one row, which leaves Home's tiles in sight.
  if (!message && !isCramped) {
    const answers = (
      <>
        {path ? <IconButton variant="navy" icon="arrow-right" {...open} /> : null}
        <IconButton variant="plain" icon="close" disabled={markSeen.isPending} {...seen} />
      </>
    );
    return <Notice {...words} message={byline} beside={answers} />;
  }

  return (
    <Notice {...words} message={[message, byline].filter(Boolean).join('\n')}>
      <Inline wrap>
        {path ? <Answer variant="navy" {...open} /> : null}
        <Answer loading={markSeen.isPending} {...seen} />
      </Inline>
    </Notice>
  );
}

/** What others changed for the guest. A kind from a newer server stays unseen until the app knows it. */
export function UnseenNotices() {
  const { data: notices = [] } = useNotices();
  const isInDoubt = useSessionInDoubt();
  if (useStayEnded() || isInDoubt) return null;
  return notices
    .filter(({ kind }) => kind in noticeKinds)
    .map((notice) => <UnseenNotice key={notice.id} notice={notice} />);
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });

import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

const LOOKS = {
  open: { tone: 'info', icon: 'bell-outline' },
  in_progress: { tone: 'warning', icon: 'progress-clock' },
  done: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral', icon: 'close' },
};

export function RequestStatus({ status }) {
  const { t } = useTranslation();
  return <Badge {...LOOKS[status]} label={t(`requests.status.${status}`)} />;
}

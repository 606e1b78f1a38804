import { useTranslation } from 'react-i18next';
import { useGuide } from '../../api/guide';
import { useMenu } from '../../api/menu';
import { useResort } from '../../api/resort';
import {
  Card,
  IconPlate,
  Inline,
  PictureScreen,
  QueryState,
  Row,
  RowGroup,
  SectionHeading,
  Text,
} from '../../components';
import { CallDeskButton } from '../signIn/CallDeskButton';
import { TOPIC_ICONS } from './topics';

function Section({ topic, title, text }) {
  return (
    <Card tone={topic === 'emergency' ? 'danger' : undefined}>
      <Inline gap="md">
        <IconPlate icon={TOPIC_ICONS[topic] ?? TOPIC_ICONS.other} />
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      </Inline>
      <Text selectable>{text}</Text>
    </Card>
  );
}

function OpeningHours() {
  const { t } = useTranslation();
  const outlets = useMenu().data?.outlets ?? [];
  if (outlets.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('guide.hours')} />
      <RowGroup>
        {outlets.map(({ id, name, open, close, breaks }) => (
          <Row
            key={id}
            title={name}
            subtitle={breaks.map((pause) => t('guide.closedFor', pause)).join('\n')}
            trailing={open === close ? t('menu.hours.always') : `${open}–${close}`}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function GuideScreen() {
  const { t } = useTranslation();
  const { name, coverPhotoId } = useResort();
  const query = useGuide();

  return (
    <PictureScreen
      photoId={coverPhotoId}
      title={t('guide.title')}
      subtitle={name}
      footer={<CallDeskButton variant="navy" />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(sections) => sections.map((section) => <Section key={section.id} {...section} />)}
      </QueryState>
      <OpeningHours />
    </PictureScreen>
  );
}

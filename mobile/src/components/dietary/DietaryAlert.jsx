import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../Text';
import { allergenList } from './badges';
import { CardBox } from './PartyNeeds';
import { markedReports, needList, quoted, shortName, tagName } from './words';

const line = (subject, parts) => `${subject}: ${parts.filter(Boolean).join('; ')}`;

const noLonger = (t, what) => what && t('dietary.card.noLonger', { what });

function describeLeaver(t, { name, leftWith: { needs, note, reported } }) {
  const noted = [needList(t, [...needs, ...reported]), note && quoted(note)].filter(Boolean);
  const subject = noted.length > 0 ? `${name} (${noted.join(', ')})` : name;
  return line(subject, [t('orders.board.leftStay')]);
}

function describePerson(t, change, party) {
  if (change.leftWith) return describeLeaver(t, change);
  const person = party.find(({ id }) => id === change.guestId);
  const reports = person && markedReports(t, person.unconfirmed);
  return line(shortName(change.name, party), [
    needList(t, change.added),
    noLonger(t, needList(t, change.removed)),
    change.noteChanged && t('dietary.card.noteChanged'),
    change.reportChanged && (reports || t('dietary.card.reportChanged')),
  ]);
}

function describeDish(t, { name, added, removed, mentioned = [], reviewChanged, reviewed }) {
  const tagList = (tags) => tags.map((tag) => tagName(t, tag).toLowerCase()).join(', ');
  const review = t(reviewed ? 'dietary.card.nowReviewed' : 'dietary.unreviewed').toLowerCase();
  return line(name, [
    tagList(added),
    mentioned.length > 0 &&
      t('orders.board.mentions', { food: allergenList(t, mentioned) }).toLowerCase(),
    noLonger(t, tagList(removed)),
    reviewChanged && review,
  ]);
}

/** What has changed since staff last saw a ticket. */
export function DietaryAlert({ alert, party = [] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!alert) return null;

  const times = alert.people.map(({ changedAt }) => changedAt).filter(Boolean);
  const latest = times.sort().at(-1);
  const lines = [
    ...alert.people.map((change) => describePerson(t, change, party)),
    ...alert.dishes.map((change) => describeDish(t, change)),
  ];
  return (
    <CardBox role="alert" tone="alert">
      <Text variant="smallStrong" color="onNavy">
        {latest
          ? t('dietary.card.changedAt', { time: format.time(latest) })
          : t('dietary.card.changed')}
      </Text>
      {[...new Set(lines)].map((words) => (
        <Text key={words} variant="small" color="onNavy">
          {words}
        </Text>
      ))}
    </CardBox>
  );
}

import { ChipRow, Row, RowGroup, SectionHeading, Stack } from '../../../components';
import { joined } from '../words';
import { CalendarCard } from './CalendarCard';
import { useBlockWords } from './useBlockWords';

/** One lane of the grid, for a phone. */
export function LaneList({ day, lane: { name, blocks }, onPress }) {
  const describe = useBlockWords(day);
  const ofKind = (kind) => blocks.filter((block) => block.kind === kind);
  const [appointments, departures, openings] = ['appointment', 'departure', 'opening'].map(ofKind);

  return (
    <Stack gap="sm" role="group" aria-label={name}>
      <SectionHeading title={name} />
      {appointments.map((booking) => (
        <CalendarCard key={booking.id} booking={booking} />
      ))}
      {departures.length > 0 && (
        <RowGroup>
          {departures.map((block) => {
            const [title, ...rest] = describe(block).lines;
            return (
              <Row
                key={block.id}
                title={title}
                subtitle={joined(...rest)}
                onPress={() => onPress(block)}
              />
            );
          })}
        </RowGroup>
      )}
      {openings.length > 0 && (
        <ChipRow
          wrap
          options={openings.map((block) => ({ value: block.id, label: describe(block).lines[0] }))}
          onChange={(id) => onPress(openings.find((block) => block.id === id))}
        />
      )}
    </Stack>
  );
}

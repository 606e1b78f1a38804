import { i18n } from '../src/locales';
import { createFormat } from '../src/utils/format';
import { givenName } from '../src/utils/givenName';

const formatIn = (language) =>
  createFormat({ utcOffset: '+08:00', language, t: i18n.getFixedT(language) });

beforeAll(() => jest.useFakeTimers({ now: Date.parse('2027-03-09T23:30:00Z') }));

test.each([
  ['money', 210_000, '210,000\u00A0IDR', 'Rp210.000'],
  ['money', -1_500_000, '−1,500,000\u00A0IDR', '−Rp1.500.000'],
  ['money', 0, '0\u00A0IDR', 'Rp0'],
  ['dateTime', '2027-03-09T23:30:00Z', 'Wed 10\u00A0Mar, 07:30', 'Rab 10\u00A0Mar, 07:30'],
  ['date', '2027-05-01', '1\u00A0May 2027', '1\u00A0Mei 2027'],
  ['relativeDay', '2027-03-10', 'Today', 'Hari ini'],
  ['relativeDay', '2027-03-10T16:00:00Z', 'Tomorrow', 'Besok'],
  ['relativeDay', '2027-03-12', 'Fri 12\u00A0Mar', 'Jum 12\u00A0Mar'],
  ['relativeTime', '2027-03-10T16:00:00Z', 'Tomorrow 00:00', 'Besok 00:00'],
  ['duration', 90, '90 min', '90 mnt'],
  ['duration', 150, '2 h 30 min', '2 jam 30 mnt'],
])('%s(%s) reads %s, and %s', (name, value, english, indonesian) => {
  expect([formatIn('en')[name](value), formatIn('id')[name](value)]).toEqual([english, indonesian]);
});

test.each([
  ['ja', '3月10日(水) 07:30', '2027年5月1日', '1,500,000ルピア'],
  ['ru', 'ср, 10 марта, 07:30', '1 мая 2027', '1 500 000 IDR'],
  ['de', 'Mi., 10. März, 07:30', '1. Mai 2027', '1.500.000 IDR'],
])('dates and rupiah follow %s', (language, ...expected) => {
  const { dateTime, date, money } = formatIn(language);
  const written = [dateTime('2027-03-09T23:30:00Z'), date('2027-05-01'), money(1_500_000)];
  expect(written.map((text) => text.replaceAll('\u00A0', ' '))).toEqual(expected);
});

test('people are called by their given name', () => {
  const names = [
    'Anna Müller',
    'Prof. Dr. Ingrid Berg',
    'I Made Wirawan',
    'Ni Luh Sari',
    'Sukarno',
    'Ni',
  ];
  expect(names.map(givenName)).toEqual(['Anna', 'Ingrid', 'Made', 'Luh', 'Sukarno', 'Ni']);
});

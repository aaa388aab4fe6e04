import { formatElapsedTime } from './elapsedTime';

it.each([
  ['2027-01-08T18:42:00Z', '0 min'],
  ['2027-01-08T18:39:01Z', '0 min'],
  ['2027-01-08T17:04:00Z', '96 min'],
  ['2027-01-08T16:35:00Z', '2 h 5 min'],
  ['2027-01-07T15:10:00Z', '1 d 3 h'],
])('formats the time from %s to 18:40 as "%s"', (start, expected) => {
  expect(formatElapsedTime(start, Date.parse('2027-01-08T18:40:00Z'))).toBe(expected);
});

import { resolveDateRange } from './datePresets';

it.each([
  ['last7Days', '2027-03-25', '2027-03-31'],
  ['lastWeek', '2027-03-22', '2027-03-28'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisYear', '2027-01-01', '2027-03-31'],
] as const)('resolves %s on 31 March to %s – %s', (preset, from, to) => {
  expect(resolveDateRange(preset, '2027-03-31')).toEqual({ from, to });
});

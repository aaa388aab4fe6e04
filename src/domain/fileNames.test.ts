import { buildFileName } from './fileNames';

it.each([
  ['Invoice 2027/0142', 'Invoice 2027 0142.pdf'],
  ['../Café: sales?', 'Café sales.pdf'],
  ['a'.repeat(100), `${'a'.repeat(60)}.pdf`],
])('turns "%s" into a safe file name', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});

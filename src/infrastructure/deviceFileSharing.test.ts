import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFileSharing } from './deviceFileSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

it('shares the CSV text', async () => {
  await deviceFileSharing.shareCsv({ title: 'Refunds', csv: 'Date,Amount' });

  expect(await getSharedFile().text()).toBe('Date,Amount');
});

it('shares the printed PDF under its title', async () => {
  const printedFile = new File(Paths.cache, 'random-name.pdf');
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await deviceFileSharing.sharePdf({ title: 'Refunds', html: '<p>Refunds</p>' });

  expect(getSharedFile().name).toBe('Refunds.pdf');
});

it('deletes the previously shared file', async () => {
  await deviceFileSharing.shareCsv({ title: 'First', csv: '1' });
  const firstFile = getSharedFile();

  await deviceFileSharing.shareCsv({ title: 'Second', csv: '2' });

  expect(firstFile.exists).toBe(false);
});

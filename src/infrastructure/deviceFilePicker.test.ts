import { getDocumentAsync } from 'expo-document-picker';

import { deviceFilePicker } from './deviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('describes the picked file for FormData', async () => {
  const asset = {
    uri: 'file:///cache/1',
    name: 'invoice.xml',
    mimeType: 'text/xml',
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceFilePicker.pickFile(['text/xml'])).toEqual({
    uri: 'file:///cache/1',
    name: 'invoice.xml',
    type: 'text/xml',
  });
});

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile(['text/xml'])).toBeNull();
});

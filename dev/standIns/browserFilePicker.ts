import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../../src/services/AppServices';

export const browserFilePicker: FilePicker = {
  pickFile: async (mimeTypes) =>
    (await getDocumentAsync({ type: mimeTypes })).assets?.[0]?.file ?? null,
};

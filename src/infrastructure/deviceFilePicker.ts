import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../services/AppServices';

export const deviceFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) {
      return null;
    }
    // React Native's FormData takes this descriptor in place of a Blob and streams it from disk.
    const descriptor: object = {
      uri: asset.uri,
      name: asset.name,
      type: asset.mimeType ?? 'application/octet-stream',
    };
    return descriptor as Blob;
  },
};

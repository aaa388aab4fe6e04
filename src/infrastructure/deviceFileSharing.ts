import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { buildFileName } from '../domain/fileNames';
import type { FileSharing } from '../services/AppServices';

// In points. Android takes the margins from the document's @page rule instead.
const A4_PORTRAIT = { width: 595, height: 842 };
const A4_LANDSCAPE = { width: 842, height: 595 };
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/** The receiving app can still read a file after the sheet closes, so it stays until the next one. */
function prepareSharedFile(fileName: string): File {
  deleteSharedFiles();
  const directory = getSharedDirectory();
  directory.create();
  return new File(directory, fileName);
}

export const deviceFileSharing: FileSharing = {
  async sharePdf({ title, html, isLandscape }) {
    const pageSize = isLandscape ? A4_LANDSCAPE : A4_PORTRAIT;
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS, ...pageSize });
    const file = prepareSharedFile(buildFileName(title, 'pdf'));
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareCsv({ title, csv }) {
    const file = prepareSharedFile(buildFileName(title, 'csv'));
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  deleteSharedFiles,
};

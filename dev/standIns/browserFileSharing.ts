import { buildFileName } from '../../src/domain/fileNames';
import type { FileSharing } from '../../src/services/AppServices';

function downloadFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

/** A browser cannot write a PDF, so it downloads the HTML that a device would print. */
export const browserFileSharing: FileSharing = {
  sharePdf: async ({ title, html }) => downloadFile(buildFileName(title, 'html'), html),
  shareCsv: async ({ title, csv }) => downloadFile(buildFileName(title, 'csv'), csv),
  deleteSharedFiles: () => undefined,
};

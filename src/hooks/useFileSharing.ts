import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileSharing } from '../services/AppServices';
import { showErrorToast } from '../services/feedback';
import { useServices } from '../services/ServicesContext';

/** Wraps one share action with a pending state and an error toast. */
export function useFileSharing(action: (fileSharing: FileSharing) => Promise<void>): {
  shareFile: () => Promise<void>;
  isSharing: boolean;
} {
  const { t } = useTranslation();
  const { crashReporter, fileSharing } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile(): Promise<void> {
    setIsSharing(true);
    try {
      await action(fileSharing);
    } catch (error) {
      crashReporter.reportError(error);
      showErrorToast(t('errors.shareFailed'));
    }
    setIsSharing(false);
  }

  return { shareFile, isSharing };
}

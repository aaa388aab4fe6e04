import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';

/** Asks for confirmation before a navigation action removes the screen with its draft. */
export function DiscardDraftDialog({ hasDraft }: { hasDraft: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasDraft, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      isDestructive
      title={t('messages.discardTitle')}
      message={t('messages.discardExplanation')}
      confirmLabel={t('messages.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

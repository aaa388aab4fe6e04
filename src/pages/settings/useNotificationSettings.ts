import { getErrorMessage } from '../../api/errors';
import {
  api,
  type NotificationSettings,
  useUpdateNotificationSettingsMutation,
} from '../../api/generated';
import type { QueryView } from '../../api/queryView';
import { useCachedQuery } from '../../api/useCachedQuery';
import { useAppDispatch } from '../../redux/hooks';
import { showErrorToast } from '../../services/feedback';

interface NotificationSettingsController {
  query: QueryView<NotificationSettings>;
  saveSettings: (settings: NotificationSettings) => Promise<void>;
}

/** A change shows at once, and is undone if the server does not store it. */
export function useNotificationSettings(): NotificationSettingsController {
  const dispatch = useAppDispatch();
  const query = useCachedQuery(api.endpoints.getNotificationSettings, undefined);
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  async function saveSettings(notificationSettings: NotificationSettings): Promise<void> {
    const patch = dispatch(
      api.util.updateQueryData('getNotificationSettings', undefined, () => notificationSettings),
    );
    const { error } = await updateSettings({ notificationSettings });
    if (error) {
      patch.undo();
      showErrorToast(getErrorMessage(error));
    }
  }

  return { query, saveSettings };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { useOpenEvents } from '../../hooks/useOpenEvents';
import { BellIcon } from '../../theme/icons';
import { IconButton } from '../IconButton';

export function BellButton(): ReactElement {
  const { t } = useTranslation();
  const openEvents = useOpenEvents();
  const count = useCachedQuery(api.endpoints.getUnreadCount, undefined).data?.count ?? 0;
  return (
    <IconButton
      icon={BellIcon}
      label={t('events.bell', { count })}
      badgeCount={count}
      onPress={openEvents}
    />
  );
}

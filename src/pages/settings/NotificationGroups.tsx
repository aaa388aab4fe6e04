import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationAlertRow } from './CancellationAlertRow';
import { SwitchRow } from './SwitchRow';
import { useNotificationSettings } from './useNotificationSettings';
import { EVENT_APPEARANCES, EVENT_TYPES } from '../../components/eventAppearance';
import { ListGroup } from '../../components/lists/ListGroup';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermissionCheck } from '../../hooks/usePermissions';
import { MailIcon } from '../../theme/icons';

export function NotificationGroups(): ReactElement {
  const { t } = useTranslation();
  const { query, saveSettings } = useNotificationSettings();
  const hasPermission = usePermissionCheck();
  const isOffline = useIsOffline();
  const canViewEvents = hasPermission('event.view');
  const canViewSales = hasPermission('sales.view');
  return (
    <QueryBoundary
      isInline
      query={query}
      skeleton={<ListSkeleton rowCount={4} />}
      errorMessage={t('settings.notifications.loadFailed')}
    >
      {(settings) => (
        <>
          {canViewEvents && (
            <ListGroup title={t('settings.notifications.title')}>
              {EVENT_TYPES.map((type) => (
                <SwitchRow
                  key={type}
                  icon={EVENT_APPEARANCES[type].icon}
                  title={t(`settings.notifications.eventTypes.${type}`)}
                  isOn={settings.eventTypes.includes(type)}
                  isDisabled={isOffline}
                  onChange={() =>
                    saveSettings({ ...settings, eventTypes: xor(settings.eventTypes, [type]) })
                  }
                />
              ))}
            </ListGroup>
          )}
          {(canViewSales || canViewEvents) && (
            <ListGroup title={t('settings.mail.title')}>
              {canViewSales && (
                <SwitchRow
                  icon={MailIcon}
                  title={t('settings.mail.dailySummary')}
                  subtitle={t('settings.mail.dailySummaryDetail')}
                  isOn={settings.dailySummary}
                  isDisabled={isOffline}
                  onChange={(dailySummary) => saveSettings({ ...settings, dailySummary })}
                />
              )}
              {canViewEvents && <CancellationAlertRow settings={settings} />}
            </ListGroup>
          )}
        </>
      )}
    </QueryBoundary>
  );
}

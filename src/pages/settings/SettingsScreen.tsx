import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountGroup } from './AccountGroup';
import { NotificationGroups } from './NotificationGroups';
import { ProfileGroup } from './ProfileGroup';
import { SignOutGroup } from './SignOutGroup';
import { ToolsGroup } from './ToolsGroup';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isNarrow title={t('navigation.Settings')}>
      <ScrollPage>
        <ProfileGroup />
        <ToolsGroup />
        <NotificationGroups />
        <AccountGroup />
        <SignOutGroup />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollPage>
    </Screen>
  );
}

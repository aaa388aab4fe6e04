import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceRow } from './AppearanceRow';
import { SwitchRow } from './SwitchRow';
import { useAppLockSetting } from './useAppLockSetting';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { BiometricsIcon, CloseIcon, DeviceIcon, KeyIcon } from '../../theme/icons';

const LINKS = [
  { screen: 'ChangePassword', icon: KeyIcon, titleKey: 'settings.password.title' },
  { screen: 'Devices', icon: DeviceIcon, titleKey: 'settings.devices.title' },
  { screen: 'DataDeletion', icon: CloseIcon, titleKey: 'settings.deletion.title' },
] as const;

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appLock = useAppLockSetting();
  return (
    <ListGroup title={t('settings.appAndAccount')}>
      <AppearanceRow />
      {appLock.isVisible && (
        <SwitchRow
          icon={BiometricsIcon}
          title={t('settings.appLock.title')}
          subtitle={t('settings.appLock.detail')}
          isOn={appLock.isEnabled}
          onChange={appLock.setIsEnabled}
        />
      )}
      {LINKS.map(({ screen, icon, titleKey }) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(titleKey)}
          hasChevron
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </ListGroup>
  );
}

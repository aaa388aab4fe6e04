import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { preferencesChanged } from '../../redux/preferencesSlice';
import { useServices } from '../../services/ServicesContext';

interface AppLockSetting {
  isVisible: boolean;
  isEnabled: boolean;
  setIsEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useAppLockSetting(): AppLockSetting {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { biometrics } = useServices();
  const isEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled);
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    void biometrics.isAvailable().then(setIsAvailable);
  }, [biometrics]);

  async function setIsEnabled(isAppLockEnabled: boolean): Promise<void> {
    if (await biometrics.authenticateUser(t('settings.appLock.title'))) {
      dispatch(preferencesChanged({ isAppLockEnabled }));
    }
  }

  return { isVisible: isAvailable || isEnabled, isEnabled, setIsEnabled };
}

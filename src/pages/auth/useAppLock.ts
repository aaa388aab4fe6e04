import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import { useAppSelector } from '../../redux/hooks';
import { useServices } from '../../services/ServicesContext';

// Android moves the app to the background for its own share sheet and file picker.
const GRACE_PERIOD_MS = 60_000;

interface AppLockState {
  /** Also true in the background, before the grace period ends. */
  isCovered: boolean;
  unlockApp: () => void;
}

export function useAppLock(): AppLockState {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const isEnabled = useAppSelector(
    (state) => state.preferences.isAppLockEnabled && state.session.tokens !== null,
  );
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [backgroundedAt, setBackgroundedAt] = useState<number | null>(null);
  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  function unlockApp(): void {
    Keyboard.dismiss();
    void biometrics.authenticateUser(t('settings.appLock.prompt')).then((isRecognized) => {
      if (isRecognized) {
        setIsLocked(false);
      }
    });
  }

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'background') {
      setBackgroundedAt(backgroundedAt ?? Date.now());
    } else if (appState === 'active' && backgroundedAt !== null) {
      if (Date.now() - backgroundedAt > GRACE_PERIOD_MS) {
        setIsLocked(true);
      }
      setBackgroundedAt(null);
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);

  const handleLock = useEffectEvent(unlockApp);
  useEffect(() => {
    if (isLocked) {
      handleLock();
    }
  }, [isLocked]);

  return { isCovered: isLocked || (isEnabled && backgroundedAt !== null), unlockApp };
}

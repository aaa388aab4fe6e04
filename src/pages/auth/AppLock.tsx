import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from './AuthLayout';
import { SignOutButton } from './SignOutButton';
import { useAppLock } from './useAppLock';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Stack';
import { AppCoveredContext } from '../../components/sheets/AppModal';
import { BiometricsIcon } from '../../theme/icons';

/** Covers `children` instead of unmounting them, so unlocking keeps the screen and typed text. */
export function AppLock({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { isCovered, unlockApp } = useAppLock();
  return (
    <AppCoveredContext value={isCovered}>
      <Column isFlexible aria-hidden={isCovered}>
        {children}
      </Column>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <AuthLayout
            title={t('settings.appLock.lockedTitle')}
            tagline={t('settings.appLock.lockedMessage')}
          >
            <Button
              icon={BiometricsIcon}
              label={t('settings.appLock.unlock')}
              onPress={unlockApp}
            />
            <SignOutButton />
          </AuthLayout>
        </View>
      )}
    </AppCoveredContext>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/states/EmptyState';
import { CameraOffIcon, SettingsIcon } from '../../theme/icons';

export function CameraDeniedCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon={CameraOffIcon}
        tone="warning"
        title={t('prices.scanner.deniedTitle')}
        message={t('prices.scanner.deniedMessage')}
      >
        <Button
          variant="tonal"
          icon={SettingsIcon}
          label={t('prices.scanner.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      </EmptyState>
    </Card>
  );
}

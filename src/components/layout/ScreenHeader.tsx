import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePermission } from '../../hooks/usePermissions';
import { useAppSelector } from '../../redux/hooks';
import { ChevronLeftIcon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { ScalePressable } from '../ScalePressable';
import { BellButton } from './BellButton';
import { Row } from './Stack';
import { TitleBlock } from './TitleBlock';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

/** Shows the back button on a stack screen, and the bell and a phone's avatar on a tab screen. */
export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const isTablet = useIsTablet();
  const canViewEvents = usePermission('event.view') !== undefined;
  const isNarrowWindow = useIsNarrowWindow();
  const userName = useAppSelector((state) => state.session.account?.user.name ?? '');
  return (
    <Row gap={isNarrowWindow ? 'sm' : 'md'} style={styles.header}>
      {!isTab && (
        <IconButton
          icon={ChevronLeftIcon}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {isTab && !isTablet && (
        <ScalePressable
          aria-label={t('navigation.Settings')}
          onPress={() => navigation.navigate('Settings')}
        >
          <Avatar name={userName} />
        </ScalePressable>
      )}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        variant={isTab && !isNarrowWindow ? 'title' : 'subtitle'}
        isSingleLine={isTab}
      />
      {actions}
      {isTab && canViewEvents && <BellButton />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});

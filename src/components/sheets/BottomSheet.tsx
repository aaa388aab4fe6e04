import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from './AppModal';
import { useIsTablet } from '../../hooks/useIsTablet';
import { CloseIcon } from '../../theme/icons';
import { radii, sizes, spacing, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Stack';
import { TitleBlock } from '../layout/TitleBlock';

const SLIDE_DISTANCE = 80;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Set when the child is a virtualized list, which scrolls and pads itself. */
  hasList?: boolean;
  onClose: () => void;
}

/** Visible while mounted. The backdrop, the close button and Android's back button close it. */
export function BottomSheet({
  title,
  subtitle,
  hasList,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS })), [offset]);

  return (
    <AppModal transparent onRequestClose={onClose}>
      <Pressable aria-hidden onPress={onClose} style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isTablet && styles.tabletContainer,
          { paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Animated.View
          style={[
            styles.sheet,
            isTablet ? styles.tabletSheet : { paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <Row style={styles.header}>
            <TitleBlock title={title} subtitle={subtitle} />
            <IconButton
              variant="plain"
              icon={CloseIcon}
              iconSize={sizes.iconLarge}
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {hasList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  tabletContainer: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxFormWidth + spacing.xxl,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tabletSheet: { marginBottom: spacing.xxl, borderRadius: radii.sheet },
  header: { paddingTop: spacing.lg, paddingLeft: spacing.screen, padding: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.sm },
}));

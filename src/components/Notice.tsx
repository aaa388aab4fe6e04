import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { type Tone, tones } from '../theme/colors';
import { ChevronRightIcon, ErrorIcon, type Icon } from '../theme/icons';
import { radii, sizes, spacing } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { Column, Row } from './layout/Stack';
import { ScalePressable } from './ScalePressable';
import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';

interface NoticeProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: Icon;
  onPress?: () => void;
}

/** A tinted banner. The default tone and icon are those of an error. */
export function Notice({
  message,
  detail,
  tone = 'error',
  icon: NoticeIcon = ErrorIcon,
  onPress,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  useErrorAnnouncement(tone === 'error' ? message : undefined);
  const banner = (
    <Row
      {...(!onPress && { accessible: true, role: 'alert', 'aria-live': 'polite' })}
      gap="md"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <NoticeIcon size={sizes.icon} color={colors[foreground]} />
      <Column isFlexible>
        <AppText variant="secondary" weight="semibold" color={foreground}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color={foreground}>
            {detail}
          </AppText>
        )}
      </Column>
      {onPress && <ChevronRightIcon size={sizes.iconSmall} color={colors[foreground]} />}
    </Row>
  );
  return onPress ? <ScalePressable onPress={onPress}>{banner}</ScalePressable> : banner;
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radii.input } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LEVEL_APPEARANCES } from './messageAppearance';
import type { MessageLevel } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout/Stack';
import { ScalePressable } from '../../components/ScalePressable';
import { playSelectionHaptic } from '../../services/feedback';
import { tones } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

const LEVELS: MessageLevel[] = ['info', 'warning', 'critical'];
const UNSELECTED_COLORS = { foreground: 'textSecondary', background: 'inputBackground' } as const;

interface LevelPickerProps {
  value: MessageLevel;
  onChange: (level: MessageLevel) => void;
}

export function LevelPicker({ value, onChange }: LevelPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row role="radiogroup" aria-label={t('messages.level')} wraps>
      {LEVELS.map((level) => {
        const { icon: LevelIcon, tone } = LEVEL_APPEARANCES[level];
        const isSelected = level === value;
        const { foreground, background } = isSelected ? tones[tone] : UNSELECTED_COLORS;
        const borderColor = colors[isSelected ? foreground : background];
        return (
          <ScalePressable
            key={level}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(level);
            }}
            style={[styles.option, { borderColor, backgroundColor: colors[background] }]}
          >
            <LevelIcon size={sizes.iconSmall} color={colors[foreground]} />
            <AppText variant="secondary" weight="semibold" color={foreground}>
              {t(`messages.levels.${level}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '26%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: sizes.focusBorder,
    borderRadius: radii.chip,
  },
});

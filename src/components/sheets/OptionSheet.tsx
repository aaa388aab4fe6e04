import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { playSelectionHaptic } from '../../services/feedback';
import { CheckIcon } from '../../theme/icons';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { ScalePressable } from '../ScalePressable';
import { BottomSheet } from './BottomSheet';

const INITIAL_OPTION_COUNT = 20;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** A short text at the end of the row. It is not part of the accessible name. */
  hint?: string;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({
  options,
  value,
  onChange,
  onEndReached,
}: OptionListProps<Value> & { onEndReached?: () => void }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <FlatList
      role="radiogroup"
      data={options}
      keyExtractor={(option) => String(option.value)}
      initialNumToRender={INITIAL_OPTION_COUNT}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      renderItem={({ item: option }) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={option.hint}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <Row style={[styles.option, isSelected && styles.selected]}>
              <Column isFlexible>
                <AppText
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'primaryText' : 'textPrimary'}
                >
                  {option.label}
                </AppText>
                {option.description !== undefined && (
                  <AppText variant="secondary" color="textSecondary">
                    {option.description}
                  </AppText>
                )}
              </Column>
              {option.hint !== undefined && (
                <AppText
                  aria-hidden
                  variant="caption"
                  color="textSecondary"
                  align="right"
                  style={styles.hint}
                >
                  {option.hint}
                </AppText>
              )}
              {isSelected && (
                <CheckIcon variant="Bold" size={sizes.icon} color={colors.primaryText} />
              )}
            </Row>
          </ScalePressable>
        );
      }}
    />
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

/** A sheet that closes when one of its options is selected. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} hasList onClose={onClose}>
      <OptionList
        options={options}
        value={value}
        onChange={(newValue) => {
          onClose();
          onChange(newValue);
        }}
      />
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  option: {
    minHeight: sizes.input,
    padding: spacing.screen - spacing.sm,
    borderRadius: radii.input,
  },
  hint: { maxWidth: '50%' },
  selected: { backgroundColor: colors.primaryContainer },
}));

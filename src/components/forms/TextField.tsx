import { type ReactElement, type ReactNode, type Ref, type RefObject, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FormField, type FormFieldProps } from './FormField';
import type { Icon } from '../../theme/icons';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook, ThemeContext, useColors } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE, textVariants } from '../../theme/typography';

export interface TextFieldProps extends FormFieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** Use on the page background. The default fill is for use inside a card or sheet. */
  isOnPage?: boolean;
  icon?: Icon;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
  /** The field that the return key advances to. */
  nextInputRef?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  isLabelHidden,
  isOnPage,
  icon: FieldIcon,
  error,
  accessory,
  nextInputRef,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const scheme = use(ThemeContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} isLabelHidden={isLabelHidden} error={error}>
      <View
        style={[
          styles.frame,
          isOnPage && styles.onPage,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {FieldIcon && (
          <View style={styles.icon}>
            <FieldIcon size={sizes.icon} color={colors.textSecondary} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          {...(nextInputRef && { returnKeyType: 'next', submitBehavior: 'submit' })}
          onSubmitEditing={
            nextInputRef ? () => nextInputRef.current?.focus() : inputProps.onSubmitEditing
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {accessory}
      </View>
    </FormField>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: sizes.focusBorder,
    borderColor: 'transparent',
    backgroundColor: colors.inputBackground,
  },
  onPage: { backgroundColor: colors.surface },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    color: colors.textPrimary,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    // The frame draws the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: sizes.input * 2, textAlignVertical: 'top' },
}));

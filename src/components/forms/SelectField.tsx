import type { ReactElement } from 'react';

import { ChevronDownIcon, type Icon } from '../../theme/icons';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { ScalePressable } from '../ScalePressable';
import { FormField, type FormFieldProps } from './FormField';

interface SelectFieldProps extends FormFieldProps {
  icon: Icon;
  /** While undefined, the field shows `label` as its placeholder. */
  value: string | undefined;
  onPress: () => void;
}

/** A form field that opens a picker. */
export function SelectField({
  icon: FieldIcon,
  value,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { label } = fieldProps;
  return (
    <FormField {...fieldProps}>
      <ScalePressable aria-label={value ? `${label}: ${value}` : label} onPress={onPress}>
        <Row gap="md" style={styles.field}>
          <FieldIcon size={sizes.icon} color={colors.textSecondary} />
          <Column isFlexible>
            <AppText color={value ? 'textPrimary' : 'textSecondary'}>{value ?? label}</AppText>
          </Column>
          <ChevronDownIcon size={sizes.iconSmall} color={colors.textPrimary} />
        </Row>
      </ScalePressable>
    </FormField>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: sizes.input,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
}));

import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Icon } from '../../theme/icons';
import { type Option, OptionSheet } from '../sheets/OptionSheet';

interface SelectChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  icon?: Icon;
}

/** A chip that shows the selected option and opens a sheet with all of them. */
export function SelectChip<Value>({ icon, ...sheetProps }: SelectChipProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const sheet = useDisclosure();
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        opensSheet
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}

import moment from 'moment';
import { type ReactElement, useState } from 'react';

import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/forms/TextField';
import { BottomSheet } from '../../src/components/sheets/BottomSheet';
import type { DatePickerProps } from '../../src/services/nativeViews';
import { CalendarIcon } from '../../src/theme/icons';

export function TextDatePicker({
  title,
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const isValid = moment(text, 'YYYY-MM-DD', true).isValid() && text <= (maximumDate ?? text);
  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <TextField
        label="Date (YYYY-MM-DD)"
        icon={CalendarIcon}
        value={text}
        onChangeText={setText}
      />
      <Button label="Done" isDisabled={!isValid} onPress={() => onSelect(text)} />
    </BottomSheet>
  );
}

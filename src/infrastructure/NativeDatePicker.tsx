import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { BottomSheet } from '../components/sheets/BottomSheet';
import { formatIsoDate, type IsoDate } from '../domain/periods';
import type { DatePickerProps } from '../services/nativeViews';
import { ThemeContext, useColors } from '../theme/ThemeContext';

// The native pickers take instants and show them in the device's time zone.
function parseLocalDate(date: IsoDate): Date {
  return moment(date).toDate();
}

/** A dialog on Android, and an inline calendar in a sheet on iOS. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, maximumDate, onSelect, onDismiss } = props;
  const { t } = useTranslation();
  const scheme = use(ThemeContext);
  const colors = useColors();
  const [pendingDate, setPendingDate] = useState(value);
  const dateProps = {
    value: parseLocalDate(pendingDate),
    maximumDate: maximumDate ? parseLocalDate(maximumDate) : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...dateProps}
        onValueChange={(_event, date) => onSelect(formatIsoDate(moment(date)))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <DateTimePicker
        {...dateProps}
        display="inline"
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.calendar}
        onValueChange={(_event, date) => setPendingDate(formatIsoDate(moment(date)))}
      />
      <Button label={t('common.done')} onPress={() => onSelect(pendingDate)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

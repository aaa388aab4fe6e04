import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { BottomSheet } from '../components/sheets/BottomSheet';
import { formatIsoDate, type IsoDate } from '../domain/periods';
import type { DatePickerProps } from '../services/nativeViews';
import { ThemeContext, useColors } from '../theme/ThemeContext';

// The native pickers take instants and show them in the device's time zone.
function buildDateProps(
  value: IsoDate,
  maximumDate?: IsoDate,
): { value: Date; maximumDate?: Date } {
  return {
    value: moment(value).toDate(),
    maximumDate: maximumDate ? moment(maximumDate).toDate() : undefined,
  };
}

/** Opens the dialog once. The library's component would reset its date on every render. */
function AndroidDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...buildDateProps(value, maximumDate),
      onValueChange: (_event, date) => onSelect(formatIsoDate(moment(date))),
      onDismiss,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker({
  title,
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const scheme = use(ThemeContext);
  const colors = useColors();
  const [pendingDate, setPendingDate] = useState(value);
  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <DateTimePicker
        {...buildDateProps(pendingDate, maximumDate)}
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

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';
import { pressButton } from '../../dev/testing/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const LATE_EVENING = new Date(2027, 0, 5, 23, 30);
const onSelect = jest.fn();

function buildPicker() {
  return (
    <NativeDatePicker title="Date" value="2027-01-08" onSelect={onSelect} onDismiss={jest.fn()} />
  );
}

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(buildPicker());
  });

  it('selects the local date that the dialog returns', () => {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, LATE_EVENING);

    expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
  });

  it('does not reopen the dialog on a render', () => {
    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

it('selects the local date when Done is pressed on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(buildPicker());
  const pickerProps = jest.mocked(DateTimePicker).mock.lastCall?.[0];
  await act(async () => pickerProps?.onValueChange?.(CHANGE_EVENT, LATE_EVENING));

  await pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
});

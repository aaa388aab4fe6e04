import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';
import { pressButton } from '../../dev/testing/renderApp';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const onSelect = jest.fn();

async function pickLateEvening(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <NativeDatePicker title="Date" value="2027-01-08" onSelect={onSelect} onDismiss={jest.fn()} />,
  );
  const pickerProps = jest.mocked(DateTimePicker).mock.lastCall?.[0];
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  await act(async () => pickerProps?.onValueChange?.(event, new Date(2027, 0, 5, 23, 30)));
}

it('selects the local date as soon as the Android dialog returns it', async () => {
  await pickLateEvening('android');

  expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
});

it('selects the local date when Done is pressed on iOS', async () => {
  await pickLateEvening('ios');

  await pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
});

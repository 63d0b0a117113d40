import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { tap, wait } from './app';

const androidDialog = () =>
  jest.requireMock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker').default;

/** Opens the system's date picker from a control, picks a date, and returns the latest date that it allowed. */
export async function pickDate(opener: string, localTime: string) {
  const timestamp = new Date(localTime).getTime();
  if (Platform.OS === 'android') {
    androidDialog().open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
    await tap(opener);
    await wait();
    return new Date(androidDialog().open.mock.lastCall[0].maximumDate);
  }
  await tap(opener);
  const wheels = screen.getByTestId('day-picker');
  await act(async () => fireEvent(wheels, 'change', { nativeEvent: { timestamp } }));
  const latest = new Date(wheels.props.maximumDate);
  await tap('day-picker-choose');
  return latest;
}

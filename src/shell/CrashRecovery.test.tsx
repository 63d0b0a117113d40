import { screen } from '@testing-library/react-native';

import { launch, storage, storedSlice, tap, wait } from '../../test/app';
import { failing } from '../../test/FaultyStorage';
import { withPlan } from '../../test/wird';
import * as About from '../screens/settings/AboutCard';

test('a render error shows the recovery screen, and a log not yet written is still kept', async () => {
  await launch({ stored: withPlan() });
  storage.beforeWrite = failing;
  await tap('home-log-today');
  await tap('log-complete-all');

  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(About, 'AboutCard').mockImplementation(failing);
  await tap('home-settings');
  expect(screen.getByText('حدث خطأ غير متوقع')).toBeOnTheScreen();

  storage.beforeWrite = () => undefined;
  await tap(screen.getByText('إعادة المحاولة'));
  await wait(5000);
  expect(screen.getByTestId('home-wird')).toHaveTextContent(/سُجّل اليوم: مكتمل/);
  expect(storedSlice('logs').days).toHaveLength(1);
});

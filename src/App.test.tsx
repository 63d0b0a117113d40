import { screen } from '@testing-library/react-native';

import { launch, leaveApp, resumeApp, storage, tap, wait } from '../test/app';

test('a first launch shows five tabs and writes nothing', async () => {
  await launch();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
  await tap('tab-quran');
  expect(screen.getByTestId('tab-quran')).toBeSelected();
  expect(storage.writes).toEqual([]);
});

test('today changes at midnight and on resume', async () => {
  await launch({ now: '2027-01-22T23:59' });
  expect(screen.getByText('الجمعة ١٤ شعبان')).toBeOnTheScreen();
  await wait(60_000);
  expect(screen.getByText('السبت ١٥ شعبان')).toBeOnTheScreen();
  await leaveApp();
  await resumeApp('2027-01-25T06:00');
  expect(screen.getByText('الاثنين ١٧ شعبان')).toBeOnTheScreen();
});

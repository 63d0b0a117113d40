import { screen } from '@testing-library/react-native';

import { launch, storedSlice, tap, type } from '../../../test/app';
import { completeDays, withPlan } from '../../../test/wird';

const streak = () => screen.getByTestId('stat-current-streak');

async function raisePlanToTenPages() {
  await tap('wird-open-setup');
  await type('plan-pages', '10');
  await tap('plan-save');
}

test('acceptance 8: five pages with morning ticked make the day complete and the streak one', async () => {
  await launch({ stored: withPlan() });
  await tap('tab-wird');
  await tap('day-2027-01-22');
  await type('log-pages', '5');
  await tap('log-category-morning');
  await tap('log-save');
  expect(screen.getByTestId('day-2027-01-22')).toHaveAccessibleName(/مكتمل/);
  expect(streak()).toHaveTextContent('١');
});

test('raising the plan re-scores no past day, whether it is edited or logged late', async () => {
  await launch({
    stored: withPlan({ logs: completeDays('2027-01-02', '2027-01-07') }),
    now: '2027-01-08T09:00',
  });
  await tap('tab-wird');
  await raisePlanToTenPages();
  await tap('day-2027-01-03');
  await type('log-pages', '6');
  await tap('log-save');
  await tap('day-2027-01-01');
  await tap('log-complete-all');
  expect(storedSlice('logs').days.map((log) => log.pagesRead)).toEqual([5, 5, 6, 5, 5, 5, 5]);
  expect(streak()).toHaveTextContent('٧');
});

test('a plan changed after today was logged is offered, not imposed', async () => {
  await launch({ stored: withPlan({ logs: completeDays('2027-01-22', '2027-01-22') }) });
  await tap('tab-wird');
  await raisePlanToTenPages();
  expect(streak()).toHaveTextContent('١');
  await tap('day-2027-01-22');
  expect(screen.getByTestId('log-outcome')).toHaveTextContent(/مكتمل/);
  await tap('log-new-plan');
  await tap('log-save');
  expect(storedSlice('logs').days).toMatchObject([{ planPagesSnapshot: 10, status: 'partial' }]);
});

test.each([
  ['Europe/Berlin', '2026-10-24', '2026-10-26'],
  ['Africa/Cairo', '2026-04-23', '2026-04-25'],
])('in %s a clock change leaves each date once and the streak whole', async (zone, first, last) => {
  const logs = completeDays(first, last);
  await launch({ stored: withPlan({ logs }), zone, now: `${last}T20:00` });
  await tap('tab-wird');
  for (const { date } of logs) expect(screen.getByTestId(`day-${date}`)).toHaveAccessibleName(/مكتمل/);
  expect(streak()).toHaveTextContent('٣');
});

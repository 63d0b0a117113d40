import { screen } from '@testing-library/react-native';

import { launch, relaunch, tap, type } from '../test/app';
import { tapCard } from '../test/cards';
import { swipe } from '../test/pager';

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const expectText = (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text);

test('acceptance 12: with no network, Quran, adhkar, wird and prayer work and nothing asks for it', async () => {
  const attempts = [];
  for (const name of NETWORK) {
    globalThis[name] = function () {
      attempts.push(name);
      throw new TypeError('Network request failed');
    };
  }
  await launch({ now: '2027-02-08T09:00' });

  await tap('tab-quran');
  await tap('surah-3');
  await swipe('reader-pager', 'next');
  expectText('reader-page-number', '٥١');
  expect(screen.getByTestId('page-image-51')).toBeOnTheScreen();
  await tap('back');

  await tap('tab-adhkar');
  await tap('category-morning');
  await tapCard();
  await tap('back');
  expectText('category-morning-progress', /١\s*\/\s*٢٥/);

  await tap('tab-wird');
  await tap('wird-start-setup');
  await tap('plan-save');
  await tap('wird-log-today');
  await tap('log-complete-all');
  expectText('stat-current-streak', '١');

  await tap('tab-prayer');
  await type('place-name', 'بيتي');
  await type('place-lat', '21.42');
  await type('place-lng', '39.83');
  await tap('place-save');
  expectText('prayer-time-isha', '٨:١٥ م');

  await relaunch();
  expectText('home-continue', /٥١/);
  expectText('home-next-prayer', /الظهر/);
  expect(attempts).toEqual([]);
});

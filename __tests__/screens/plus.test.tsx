import { fireEvent } from 'expo-router/testing-library';

import { createLocalBilling } from '../../dev/billing/localBilling';
import {
  launchApp,
  moveApp,
  putOnDevice,
  readFromDevice,
  screen,
  tap,
  type,
  wait,
} from '../support/launchApp';
import { LOAN, storedScenarios, subscribed, uuid } from '../support/stored';

const DAY = 86_400_000;
const storeThatIs = (mode) => ({ billing: createLocalBilling(async () => ({ billing: mode })) });
const isPlus = async () => {
  await screen.findByTestId('subscription-status');
  return screen.queryByText('Tallylane Plus is active') !== null;
};

test('check 6: a fourth scenario meets the limit, and after a purchase the save carries on', async () => {
  await putOnDevice(storedScenarios(3));
  await launchApp();
  await type(LOAN);
  await tap('Save as scenario');
  expect(screen.queryByLabelText('Name')).toBeNull();
  await tap('Upgrade');
  await tap('Subscribe for $19.99 a year');
  await wait(1000);
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('$30,000 loan, 60 months');
});

test('tapping twice buys once', async () => {
  const services = storeThatIs('working');
  const purchase = jest.spyOn(services.billing, 'purchase');
  await launchApp('/paywall', services);
  await tap(/Monthly/, 'radio');
  fireEvent.press(screen.getByTestId('action-purchase'));
  fireEvent.press(screen.getByTestId('action-purchase'));
  await wait(1000);
  expect(purchase.mock.calls).toEqual([['month']]);
});

test.each([
  ['cancelled', /was cancelled/],
  ['network', /couldn’t be reached/],
  ['refused', /refused the purchase/],
])('a purchase that fails as %s stays on the Paywall, with a message', async (failure, message) => {
  let mode = 'working';
  await launchApp('/paywall', { billing: createLocalBilling(async () => ({ billing: mode })) });
  await screen.findByTestId('action-purchase');
  mode = failure;
  await tap(/^Subscribe/);
  await wait(1000);
  expect(screen.getByTestId('error-purchase')).toHaveTextContent(message);
  await launchApp('/settings');
  expect(await isPlus()).toBe(false);
});

test('Restore says when there is nothing to restore, and finds a purchase when there is one', async () => {
  await launchApp('/settings');
  await tap(/Free plan/);
  await tap('Restore');
  expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
  await putOnDevice(subscribed());
  await tap('Restore');
  expect(await isPlus()).toBe(true);
});

test('with no billing or ad vendor, the Paywall offers nothing and no ad shows', async () => {
  await launchApp('/paywall', { billing: undefined, AdSlot: undefined });
  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByTestId('action-purchase')).toBeNull();
  await tap('Close');
  await type(LOAN);
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

describe('while the store can’t be reached', () => {
  async function plusOnDays(...days) {
    const checkedAt = Date.now();
    await putOnDevice(subscribed(checkedAt));
    const answers = [];
    for (const day of days) {
      jest.setSystemTime(checkedAt + day * DAY);
      await launchApp('/settings', storeThatIs('network'));
      answers.push(await isPlus());
    }
    return answers;
  }

  test('Plus holds on day 7 and ends on day 8, until a check succeeds', async () => {
    expect(await plusOnDays(7, 8)).toEqual([true, false]);
    await launchApp('/settings');
    expect(await isPlus()).toBe(true);
  });

  test('turning the clock back doesn’t bring Plus back', async () => {
    expect(await plusOnDays(8, 1)).toEqual([false, false]);
  });

  test('turning the clock back beforehand doesn’t extend it', async () => {
    expect(await plusOnDays(4, 2, 6)).toEqual([true, true, false]);
  });
});

test('a slow check delays nothing, and a subscriber never sees an ad', async () => {
  const AdSlot = jest.fn(() => null);
  await putOnDevice(subscribed(), storedScenarios(1));
  await launchApp(`/scenarios/${uuid(1)}`, { ...storeThatIs('slow'), AdSlot });
  expect(await screen.findByTestId('result-payment')).toHaveTextContent('$483.32');
  await wait(15_000);
  expect(AdSlot).not.toHaveBeenCalled();
});

test('a free user sees an ad only where there is a result', async () => {
  await putOnDevice(storedScenarios(1));
  await launchApp();
  const ad = () => screen.queryByTestId('ad-banner');
  expect(ad()).toBeNull();
  await type(LOAN);
  expect(ad()).toBeOnTheScreen();
  for (const tab of ['Tools', 'Settings', 'Scenarios']) {
    await tap(tab, 'tab');
    expect(ad()).toBeNull();
  }
  await tap(/Deal 1/, 'link');
  expect(ad()).toBeOnTheScreen();
});

test('after a lapse all five scenarios stay editable, and none can be added', async () => {
  let mode = 'working';
  await putOnDevice(subscribed(), storedScenarios(5));
  await launchApp('/scenarios', { billing: createLocalBilling(async () => ({ billing: mode })) });
  mode = 'lapsed';
  await moveApp('active');
  for (const number of [1, 2, 3, 4, 5]) {
    await tap(new RegExp(`Deal ${number}`), 'link');
    await type({ price: 20_000 + number });
    await tap('Back');
    expect((await readFromDevice('scenario', uuid(number))).record.price).toBe(20_000 + number);
  }
  await tap(/Deal 1/, 'link');
  await tap('Duplicate');
  expect(screen.getByText('You’ve reached the free limit')).toBeOnTheScreen();
});

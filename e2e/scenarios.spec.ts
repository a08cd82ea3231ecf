import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { expect, test } from './support/test';
import { LEASE, LOAN, storedScenario, storedScenarios, uuid } from '../__tests__/support/stored';

test('check 6: a fourth scenario meets the limit, and Upgrade opens the Paywall', async ({
  app,
  page,
}) => {
  await app.open('/', storedScenarios(3));
  await app.fill(LOAN);
  await app.press('save');
  await app.button('Cancel').click();
  await app.press('save');
  await app.button('Upgrade').click();
  await expect(page).toHaveURL('/paywall');

  await app.choose('plan', 'month');
  await app.press('purchase');
  await app.fill({ name: 'The fourth' });
  await app.press('confirm');
  await expect(page).toHaveURL(/scenarios\/[\w-]{36}/);
  await expect(app.id('ad-banner')).toBeHidden();
  await app.button('Back').click();
  await expect(app.id('scenario-card')).toHaveCount(4);
});

test('check 7: a loan and a lease are compared, and the verdict credits the car', async ({
  app,
  page,
}) => {
  await app.open('/scenarios');
  await expect(app.text('No saved deals yet')).toBeVisible();
  await app.button('Start a loan').click();
  await app.fill({ price: 40000, aprPct: 6, termMonths: 60 });
  await app.saveAs('Bank');
  await app.button('Back').click();
  await app.press('add');
  await app.button('Start a lease').click();
  await app.fill({
    msrp: 40000,
    price: 40000,
    termMonths: 36,
    residualPct: 55,
    moneyFactor: 0.0025,
    bankFee: 895,
  });
  await app.saveAs('Dealer');
  await app.tab('Scenarios');

  await app.press('select');
  await app.id('scenario-card').filter({ hasText: 'Bank' }).click();
  await expect(app.id('action-compare')).toBeDisabled();
  await app.id('scenario-card').filter({ hasText: 'Dealer' }).click();
  await app.press('compare');
  await expect(app.id('compare-column')).toHaveCount(2);
  await page.reload();
  await expect(app.id('cheapest-totalCost')).toHaveText('$24,555.60');
  await expect(app.text('$46,398.60')).toBeVisible();
  await expect(app.result('loanNetCost')).toHaveText(/\$23,287\.\d\d/);
  await expect(app.result('verdict')).toHaveText(/^Buying costs \$1,268\.\d\d less/);
  await app.fill({ carValue: '' });
  await expect(app.result('verdict')).toBeHidden();
  await app.fill({ carValue: 18000 });
  await expect(app.result('verdict')).toHaveText(/^Leasing costs \$2,731\.\d\d less/);
});

test('check 8: Export gives a CSV file with a header row and one value row', async ({ app }) => {
  await app.open('/calculate/lease');
  await app.fill({ ...LEASE, annualMileage: '12,000' });
  await app.saveAs('=1+1, "Škoda" 4/4');
  const { name, path } = await app.download('export');
  expect(name).toBe('1-1-Škoda-4-4.csv');
  expect(
    Papa.parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data,
  ).toEqual([
    expect.objectContaining({
      ...Object.fromEntries(Object.entries(LEASE).map(([field, value]) => [field, String(value)])),
      name: `'=1+1, "Škoda" 4/4`,
      annualMileage: '12000',
      distanceUnit: 'mi',
      aprPct: '4.32',
      residualValue: '24000',
      adjustedCapCost: '37195',
      rentCharge: '110.15',
      payment: '510.05',
      dueAtSigning: '2010.05',
    }),
  ]);
});

test('“Lease or buy?” starts the empty side from the other, and saves nothing', async ({ app }) => {
  await app.open('/');
  await app.fill(LOAN);
  await app.press('leaseOrBuy');
  await app.press('borrowFigures');
  await expect(app.field('msrp')).toHaveValue('30,000');
  await app.fill({ termMonths: 36, residualPct: 55, moneyFactor: 0.0025 });
  await app.press('leaseOrBuy');
  await expect(app.result('verdict')).toBeVisible();
  await app.tab('Scenarios');
  await expect(app.text('No saved deals yet')).toBeVisible();
});

test('a swipe uncovers Delete without opening the deal, and Undo brings it back', async ({
  app,
  page,
}) => {
  await app.open('/scenarios', storedScenarios(2));
  const { x, y, width } = await app.id('scenario-card').first().boundingBox();
  await page.mouse.move(x + width - 30, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 40, { steps: 12 });
  await page.mouse.up();
  await app.button('Delete').click();
  await expect(page).toHaveURL('/scenarios');
  await expect(app.id('scenario-card')).toHaveText([/Deal 1/]);
  await expect(app.button('Delete')).toBeHidden();
  await app.button('Undo').click();
  await expect(app.id('scenario-card')).toHaveCount(2);
  await app.id('scenario-card').filter({ hasText: 'Deal 2' }).click();
  await expect(page).toHaveURL(`/scenarios/${uuid(2)}`);
});

test('deals can be searched, sorted and deleted without a swipe', async ({ app }) => {
  await app.open(
    '/scenarios',
    storedScenarios(30),
    storedScenario(2, { name: 'Škoda', price: 9000 }),
  );
  const skoda = app.id('scenario-card').filter({ hasText: 'Škoda' });
  await app.press('sort');
  await app.choose('sortOrder', 'payment');
  await expect(skoda).toBeInViewport();
  await app.fill({ search: 'skoda' });
  await expect(app.id('scenario-card')).toHaveCount(1);
  await app.press('select');
  await skoda.click();
  await app.press('deleteSelected');
  await expect(app.text('No matches')).toBeVisible();
});

test('an edit, a new name and a copy all show in the list', async ({ app }) => {
  await app.open(`/scenarios/${uuid(1)}`, storedScenario(1));
  await app.press('rename');
  await app.fill({ name: 'Wagon' });
  await app.press('confirm');
  await app.fill({ aprPct: 0 });
  await app.press('duplicate');
  await expect(app.text('Wagon (copy)')).toBeVisible();
  await app.button('Back').click();
  await expect(app.id('scenario-card')).toHaveText([/Wagon.*\$416\.67/, /Wagon.*\$416\.67/]);
});

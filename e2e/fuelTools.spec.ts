import { expect, test } from './support/test';
import { subscribed } from '../__tests__/support/stored';
import { storedSettings } from '../__tests__/support/storedLogs';

async function addFillUp(app, values) {
  await app.press('add');
  await app.fill(values);
  await app.press('confirm');
  await expect(app.field('odometer')).toBeHidden();
}

test('check 10: a locked tool shows the Paywall, and opens after a purchase', async ({
  app,
  page,
}) => {
  await app.open('/tools');
  await app.id('tool-fuel-efficiency').click();
  await expect(page).toHaveURL(/\/paywall/);
  await app.press('purchase');
  await expect(app.text('No fill-ups yet')).toBeVisible();
  await expect(page).toHaveURL(/\/tools\/fuel-efficiency/);
});

test('check 10: a direct link is guarded too', async ({ app, page }) => {
  await app.open('/tools/distance');
  await expect(page).toHaveURL(/\/paywall/);
  await app.press('purchase');
  await expect(app.id('action-start')).toBeVisible();
  await app.button('Back').click();
  await expect(app.id('tool-distance')).toBeVisible();
});

test('check 11: two full tanks 500 km and 40 L apart give 12.5 km/L', async ({ app, page }) => {
  await app.open('/tools/fuel-efficiency', subscribed(), storedSettings());
  await addFillUp(app, { odometer: '10,000', fuelAmount: 35 });
  await addFillUp(app, { odometer: '10,500', fuelAmount: 40 });
  await expect(app.result('averageEfficiency')).toHaveText('12.5 km/L');
  await page.reload();
  await expect(app.result('averageEfficiency')).toHaveText('12.5 km/L');
});

test('421 miles on 53.8 L read the same after switching units and back', async ({ app }) => {
  const british = { unit: 'mi', region: 'GB', locale: 'en-GB', currency: 'GBP' };
  await app.open('/tools/fuel-efficiency', subscribed(), storedSettings(british));
  await addFillUp(app, { odometer: 1000, fuelAmount: 50 });
  await addFillUp(app, { odometer: 1421, fuelAmount: 53.8 });
  await app.press('units');
  await app.choose('efficiencyUnit', 'mpgUs');
  await expect(app.result('averageEfficiency')).toHaveText('29.6 MPG (US)');
  for (const [unit, average] of Object.entries({ km: '12.59 km/L', mi: '35.6 MPG (UK)' })) {
    await app.tab('Settings');
    await app.choose('unit', unit);
    await app.tab('Tools');
    await expect(app.result('averageEfficiency')).toHaveText(average);
  }
  await expect(app.id('fill-up-row').first()).toContainText('1,421 mi · 53.8 L');
});

test('a date entered late in the evening west of Greenwich stays that date', async ({
  app,
  page,
}) => {
  const evening = new Date('2026-03-07T23:30:00-08:00');
  await page.clock.setSystemTime(evening);
  await app.open('/tools/fuel-efficiency', subscribed(evening.getTime()));
  await addFillUp(app, { odometer: 1000, fuelAmount: 10 });
  await page.reload();
  await expect(app.id('fill-up-row')).toContainText('Mar 7, 2026');
  await app.id('fill-up-row').click();
  await expect(app.field('date')).toHaveValue('2026-03-07');
  await app.fill({ date: '2026-03-08' });
  await app.press('confirm');
  await expect(app.error('date')).toHaveText('This day hasn’t come yet.');
  await app.fill({ date: '2026-03-01' });
  await app.press('confirm');
  await expect(app.id('fill-up-row')).toContainText('Mar 1, 2026');
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('60,28 L at 2,179 a litre cost 131,35', async ({ app }) => {
    await app.open('/tools/fuel-efficiency', subscribed());
    await addFillUp(app, { odometer: '10.500', fuelAmount: '60,28', price: '2,179' });
    await expect(app.id('fill-up-row')).toContainText('10.500 km · 60,28 L · 131,35 €');
  });
});

import { expect, test } from './support/test';
import { LEASE, LOAN } from '../__tests__/support/stored';

test('check 1: a plain loan', async ({ app }) => {
  await app.open('/');
  await expect(app.field('price')).toHaveValue('');
  await app.fill(LOAN);
  await expect(app.result('payment')).toHaveText('$483.32');
  await expect(app.result('amountFinanced')).toHaveText('$25,000.00');
});

test('check 2: a loan at 0%', async ({ app }) => {
  await app.open('/calculate/loan');
  await app.fill({ price: '12,000', aprPct: 0, termMonths: 48 });
  await expect(app.result('payment')).toHaveText('$250.00');
  await expect(app.result('totalInterest')).toHaveText('$0.00');
});

test('check 3: money factor to APR and back', async ({ app }) => {
  await app.open('/calculate/lease');
  await app.fill({ moneyFactor: '0.00125' });
  await expect(app.result('convertedRate')).toHaveText('3.00%');
  await app.choose('rateInput', 'apr');
  await app.fill({ aprPct: 4.8 });
  await expect(app.result('convertedRate')).toHaveText('0.00200');
});

test('check 4: a residual percent', async ({ app }) => {
  await app.open('/calculate/lease');
  await app.fill({ msrp: 40000, residualPct: 55 });
  await expect(app.result('residual')).toHaveText('$22,000.00');
});

test('check 5: negative equity', async ({ app }) => {
  await app.open('/');
  await app.fill({ ...LOAN, tradeValue: 8000, amountOwed: 11000 });
  await expect(app.result('equity')).toHaveText('-$3,000.00');
  await expect(app.result('equity')).toHaveCSS('color', 'rgb(186, 26, 26)');
  await expect(app.result('amountFinanced')).toHaveText('$28,000.00');
});

test('check 9: a price is there on the next visit, in the calculator last used', async ({
  app,
  page,
}) => {
  await app.open('/');
  await app.choose('type', 'lease');
  await app.fill({ msrp: 33000, price: 31500 });
  await page.goto('/');
  await expect(page).toHaveURL('/calculate/lease');
  await expect(app.field('price')).toHaveValue('31,500');
});

test('grouping comes on blur and goes on focus, and typing is never rewritten', async ({
  app,
  page,
}) => {
  await app.open('/');
  const price = app.field('price');
  await price.pressSequentially('$30,000.00');
  await expect(price).toHaveValue('$30,000.00');
  await page.keyboard.press('Enter');
  await expect(app.field('downPayment')).toBeFocused();
  await expect(price).toHaveValue('30,000');

  await price.click();
  await page.keyboard.press('Backspace');
  await expect(price).toHaveValue('3000');
  await page.keyboard.press('Home');
  await page.keyboard.type('12');
  await expect(price).toHaveValue('123000');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.type('25000');
  await expect(price).toHaveValue('25000');
  await app.fill({ aprPct: '6.', price: 41000 });
  await expect(price).toHaveValue('41000');
  await expect(app.error('aprPct')).toBeHidden();
});

test('bad input names its cause, hides the result and stays as typed', async ({ app }) => {
  await app.open('/');
  await app.fill({ ...LOAN, price: '30.000' });
  await expect(app.error('price')).toHaveText(
    'Use at most 2 decimals. For thousands, write 30,000.',
  );
  await expect(app.field('price')).toHaveValue('30.000');
  await expect(app.result('payment')).toBeHidden();
  await app.fill({ price: 5000 });
  await expect(app.text('Nothing to finance')).toBeVisible();
});

test('the payment stays in view in the room that a keyboard leaves', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 380 });
  await app.open('/calculate/lease');
  await app.fill({ ...LEASE, rebates: 0 });
  await expect(app.field('rebates')).toBeInViewport();
  await expect(app.result('payment')).toBeInViewport({ ratio: 1 });
  await expect(app.result('payment')).toHaveText('$510.05');
  await expect(app.result('dueAtSigning')).toHaveText('$2,010.05');
});

test('clearing the form can be undone', async ({ app }) => {
  await app.open('/');
  await app.fill(LOAN);
  await app.press('clear');
  await expect(app.field('price')).toHaveValue('');
  await app.button('Undo').click();
  await expect(app.result('payment')).toHaveText('$483.32');
});

test('a draft keeps its meaning when the region changes', async ({ app }) => {
  await app.open('/calculate/lease');
  await app.fill({ ...LEASE, price: '38,000.50', annualMileage: 12000 });
  await app.tab('Settings');
  await app.press('region');
  await app.fill({ search: 'germ' });
  await app.choose('region', 'DE');
  await app.tab('Calculate');
  await expect(app.field('price')).toHaveValue('38.000,50');
  await expect(app.field('annualMileage')).toHaveValue('19.312');
  await expect(app.result('payment')).toHaveText('510,06 €');
});

test('the reference rate is offered, and each deal is held against it', async ({ app }) => {
  await app.open('/settings');
  await app.fill({ referenceAprPct: 5 });
  await app.choose('unit', 'km');
  await expect(app.field('referenceAprPct')).toHaveValue('5');
  await app.tab('Calculate');
  await app.button('Use your reference rate, 5.00%').click();
  await expect(app.field('aprPct')).toHaveValue('5');
  await app.fill(LOAN);
  await expect(
    app.text('This rate costs $692.40 more than your reference rate of 5.00%'),
  ).toBeVisible();
});

test('the theme setting overrides the device’s, and is remembered', async ({ app, page }) => {
  await app.open('/settings');
  await app.choose('theme', 'dark');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(234, 241, 255)',
  );
});

for (const [locale, price, payment] of [
  ['de-DE', '30.000', '579,98 €'],
  ['en-IN', '1,00,00,000', '₹1,93,328.02'],
  ['ja', '3,000,000', '￥57,998'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('a fresh install starts from the device’s region', async ({ app }) => {
      await app.open('/');
      await app.fill({ price, aprPct: 6, termMonths: 60 });
      await expect(app.result('payment')).toHaveText(payment);
      await expect(app.field('price')).toHaveValue(price);
    });
  });
}

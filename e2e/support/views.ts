// Every route, sheet and dialog, and how to reach it.
import {
  LEASE,
  LOAN,
  storageKey,
  storedScenario,
  storedScenarios,
  subscribed,
  uuid,
} from '../../__tests__/support/stored';
import { storedFillUps, storedTrips } from '../../__tests__/support/storedLogs';
import { encodeDeal } from '../../src/shared/domain/scenario/dealLink';

const LONG_NAME = 'Metallic blue plug-in hybrid estate with the winter pack, '
  .repeat(3)
  .slice(0, 120);
const DETAIL = `/scenarios/${uuid(1)}`;
const deals = {
  ...storedScenarios(4),
  ...storedScenario(1, { name: LONG_NAME, price: 10_000_000, aprPct: 40, photoIds: [uuid(9)] }),
  ...storedScenario(2, { type: 'lease' }),
};

/** Steps are test IDs to tap, or fields to fill. The view is ready when `shows` is visible. */
const view =
  (route, stored, steps, shows) =>
  async (app, ...more) => {
    await app.open(route, stored, ...more);
    for (const step of steps)
      await (typeof step === 'string' ? app.id(step).first().click() : app.fill(step));
    await (typeof shows === 'string' ? app.id(shows) : app.text(shows))
      .first()
      .scrollIntoViewIfNeeded();
  };

const loan = (steps, shows) => view('/calculate/loan', {}, [LOAN, ...steps], shows);
const tool = (name, stored, steps, shows) =>
  view(`/tools/${name}`, { ...subscribed(), ...stored }, steps, shows);
const signIn = [{ email: 'ada@example.com' }, 'action-sendCode'];

export const VIEWS = {
  'an empty loan': view('/', {}, [], 'field-price'),
  'a loan with errors': loan([{ price: '30k', aprPct: 41 }], 'error-aprPct'),
  'a loan’s options': loan(['action-moreOptions'], 'field-signingFees'),
  'a lease': view('/calculate/lease', {}, [LEASE], 'result-convertedRate'),
  'a lease’s options': view(
    '/calculate/lease',
    {},
    [LEASE, 'action-moreOptions'],
    'option-rebateTax-taxed',
  ),
  'other terms': view(DETAIL, deals, ['action-otherTerms'], 'other-terms'),
  charts: loan(['option-view-charts'], /Year\s1:/),
  'a schedule': loan(
    ['option-view-schedule', 'action-extraPayments', { monthlyExtra: 100 }],
    'schedule',
  ),
  'the quote sheet': loan(['action-checkQuote', { quotedPayment: 520 }], 'result-impliedRate'),
  'the budget sheet': loan(['action-afford', { budget: 450 }], 'result-affordablePrice'),
  'the save sheet': loan(['action-save'], 'field-name'),
  'a toast': loan(['action-clear'], /was cleared/),
  'lease or buy': loan(['action-leaseOrBuy'], 'action-borrowFigures'),
  'a shared deal': view(
    `/calculate/shared?deal=${encodeDeal({ name: LONG_NAME, input: { type: 'loan', currency: 'CHF', ...LOAN } })}`,
    {},
    ['action-openInCalculator'],
    'action-confirm',
  ),
  'a damaged link': view('/calculate/shared?deal=1', {}, [], /is damaged/),
  'no scenarios': view('/scenarios', {}, [], /No saved deals yet/),
  'the new scenario sheet': view('/scenarios', deals, ['action-add'], /Start a lease/),
  scenarios: view('/scenarios', deals, [], /Metallic/),
  selecting: view(
    '/scenarios',
    deals,
    ['action-sort', 'action-select', 'scenario-card'],
    'action-compare',
  ),
  'a scenario': view(DETAIL, deals, [], 'result-payment'),
  'a missing scenario': view(DETAIL, {}, [], /isn’t here/),
  'the photo viewer': view(DETAIL, deals, ['action-viewPhoto'], 'action-removePhoto'),
  'the remove photo dialog': view(
    DETAIL,
    deals,
    ['action-viewPhoto', 'action-removePhoto'],
    'action-confirm',
  ),
  'the delete dialog': view(DETAIL, deals, ['action-delete'], 'action-confirm'),
  'the limit alert': view(DETAIL, deals, ['action-duplicate'], 'action-confirm'),
  compare: view(`/scenarios/compare?ids=${[1, 2, 3, 4].map(uuid)}`, deals, [], 'cheapest-payment'),
  tools: view('/tools', {}, [], 'tool-distance'),
  depreciation: tool(
    'depreciation',
    {},
    [{ cost: 30000, salvage: 7500, years: 5 }],
    'chart-summary',
  ),
  'fuel cost': tool(
    'fuel-cost',
    {},
    [{ distancePerDay: 40, efficiency: 32, fuelPrice: 3 }],
    'result-daily',
  ),
  'no fill-ups': tool('fuel-efficiency', {}, [], 'action-add'),
  'fill-ups': tool(
    'fuel-efficiency',
    storedFillUps(6, (number) => ({ fuelAmount: 36 + (number % 4) * 2, price: 1 })),
    [],
    'chart-summary',
  ),
  'the units sheet': tool(
    'fuel-efficiency',
    storedFillUps(2),
    ['action-units'],
    'option-volumeUnit-l',
  ),
  'the fill-up sheet': tool(
    'fuel-efficiency',
    {},
    ['action-add', 'action-confirm'],
    'error-odometer',
  ),
  'the battery warning': tool('distance', {}, ['action-start'], 'action-confirm'),
  'location denied': tool('distance', {}, ['action-start', 'action-confirm'], 'error-location'),
  trips: tool('distance', storedTrips(5), [], 'trip-row'),
  'the trip sheet': tool('distance', storedTrips(5), ['trip-row'], 'action-delete'),
  'the Paywall': view('/paywall', {}, [], 'action-purchase'),
  settings: view('/settings', {}, [], 'action-region'),
  'sync and backup settings': view(
    '/settings',
    { [storageKey('draft', 'loan')]: '?' },
    ['switch-sync'],
    'action-exportSetAside',
  ),
  regions: view('/settings/region', {}, [], 'option-region-AF'),
  currencies: view('/settings/currency', {}, [], 'option-currency-AFN'),
  'the email step': view('/settings/sign-in', {}, [], 'field-email'),
  'the code step': view('/settings/sign-in', {}, signIn, 'field-code'),
  async 'the delete account dialog'(app, ...more) {
    await view(
      '/settings',
      {},
      ['switch-sync', 'action-signIn', ...signIn],
      'dev-code',
    )(app, ...more);
    await app.fill({ code: (await app.id('dev-code').textContent()).match(/\d{8}/)[0] });
    await app.press('submitCode');
    await app.press('deleteAccount');
  },
  about: view('/settings/about', {}, [], /Right to the cent/),
  privacy: view('/privacy', {}, [], /On your device/),
  terms: view('/terms', {}, [], /Estimates, not advice/),
  'an unknown address': view('/nowhere', {}, [], /nothing at this address/),
};

import { searchScenarios, sortScenarios } from '@/shared/domain/scenario/listing';

import { scenarioNumber } from '../../support/stored';

const saved = [
  scenarioNumber(1, { name: 'Offer 10', termMonths: 84 }),
  scenarioNumber(2, { name: 'Škoda estate', price: 10_000 }),
  scenarioNumber(3, { name: 'offer 9', termMonths: 36 }),
  scenarioNumber(4, { name: 'No rate yet', aprPct: undefined }),
];
const names = (scenarios) => scenarios.map(({ name }) => name);

test.each([
  ['newest', ['No rate yet', 'offer 9', 'Škoda estate', 'Offer 10']],
  ['name', ['No rate yet', 'offer 9', 'Offer 10', 'Škoda estate']],
  ['payment', ['Škoda estate', 'Offer 10', 'offer 9', 'No rate yet']],
  ['totalCost', ['Škoda estate', 'offer 9', 'Offer 10', 'No rate yet']],
])('sorts by %s', (order, expected) =>
  expect(names(sortScenarios(saved, order))).toEqual(expected),
);

test('a search ignores case, accents and the order of words, and takes symbols literally', () => {
  expect(names(searchScenarios(saved, ' ESTATE skoda '))).toEqual(['Škoda estate']);
  expect(searchScenarios(saved, '.*')).toEqual([]);
});

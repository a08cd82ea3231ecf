import fc from 'fast-check';

import { decodeDeal, encodeDeal } from '@/shared/domain/scenario/dealLink';

import { anyDeal } from '../../support/dealArbitraries';
import { LOAN } from '../../support/stored';

const shared = { name: '=1+1, "Škoda" 4/4 🚗', input: { type: 'loan', ...LOAN } };

test('a link gives back its deal unchanged, and needs no escaping', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120 }), anyDeal, (name, input) => {
      const code = encodeDeal({ name, input });
      expect(encodeURIComponent(code)).toBe(code);
      expect(decodeDeal(code)).toEqual({ name, input });
    }),
    { seed: 21, numRuns: 200 },
  );
});

test('a link that is cut short, or changed anywhere, is refused', () => {
  const code = encodeDeal(shared);
  for (let at = 0; at < code.length; at++) {
    expect(decodeDeal(code.slice(0, at))).toBe('damaged');
    expect(
      decodeDeal(code.slice(0, at) + (code[at] === 'x' ? 'y' : 'x') + code.slice(at + 1)),
    ).toBe('damaged');
  }
  expect(decodeDeal('1.'.repeat(100_000))).toBe('damaged');
});

test('punctuation after a link is passed over', () => {
  expect(decodeDeal(`${encodeDeal(shared)}).`)).toEqual(shared);
});

test('a link from a newer version says so', () => {
  expect(decodeDeal(encodeDeal(shared).replace(/^1/, '2'))).toBe('newer');
});

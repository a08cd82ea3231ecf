import * as fc from 'fast-check';

import { mergeRecords } from '@/shared/domain/sync/merge';

import { at, scenario, tombstone } from '../../support/syncRecords';

const deal = scenario({ updatedAt: at(10) });

it('compares stamps as instants', () => {
  const earlier = { ...deal, updatedAt: '2025-01-01T13:00:00+02:00' };
  const later = { ...deal, updatedAt: '2025-01-01T12:00:00Z' };
  expect(mergeRecords(earlier, later)).toBe(later);
  expect(mergeRecords(later, earlier)).toBe(later);
  expect(mergeRecords(later, { ...deal, updatedAt: '2025-01-01T14:00:00.000+02:00' })).toBe(later);
});

it('gives a tie to a deletion, and otherwise to the stored record', () => {
  const gone = tombstone(deal.id, at(10));
  expect(mergeRecords(deal, gone)).toBe(gone);
  expect(mergeRecords(gone, deal)).toBe(gone);
  expect(mergeRecords(deal, { ...deal, price: 1 })).toBe(deal);
});

it("keeps the loser's added and removed photos, and the winner's edit", () => {
  const edited = { ...deal, price: 1, updatedAt: at(20), photoIds: ['a', 'b'] };
  const photos = { photoIds: ['b', 'c'], removedPhotoIds: ['a'] };
  expect(mergeRecords(edited, { ...deal, ...photos })).toEqual({ ...edited, ...photos });
});

it('ends the same in any order, and a repeat adds nothing', () => {
  const photos = fc.subarray(['a', 'b', 'c', 'd']);
  const version = fc
    .tuple(fc.nat(4), fc.boolean(), photos, photos)
    .map(([second, isDeleted, photoIds, removedPhotoIds]) => ({
      ...(isDeleted
        ? tombstone(deal.id, at(second))
        : { ...deal, price: second, updatedAt: at(second) }),
      photoIds,
      removedPhotoIds,
    }));
  const asSets = (record) => ({
    ...record,
    photoIds: new Set(record.photoIds),
    removedPhotoIds: new Set(record.removedPhotoIds),
  });

  fc.assert(
    fc.property(fc.array(version, { minLength: 1 }), (versions) => {
      const merged = versions.reduce(mergeRecords, undefined);
      expect(asSets(versions.reduceRight(mergeRecords, undefined))).toEqual(asSets(merged));
      for (const repeat of versions) expect(mergeRecords(merged, repeat)).toBe(merged);
    }),
    { seed: 6, numRuns: 300 },
  );
});

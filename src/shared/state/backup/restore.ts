import { type Lists, readBackup } from '@/shared/domain/backup/backupFile';
import { restoreScenario } from '@/shared/domain/backup/restoreScenario';
import type { ByteSource, ZipFiles } from '@/shared/domain/backup/zipReader';
import { mapValues } from '@/shared/domain/objects';
import { newPhoto } from '@/shared/domain/scenario/photo';
import { isLive } from '@/shared/domain/scenario/scenario';
import type { Settings } from '@/shared/domain/settings';

import { fillUps } from '../fuel/fillUps';
import { readPhoto, storePhoto } from '../scenarios/photoFiles';
import { correctedNow, saveChanged, scenarios, selectScenario } from '../scenarios/scenarios';
import { settings } from '../settings';
import type { AppDispatch, AppThunk, RootState } from '../store';
import { type BackedUp, BACKUP_FORMATS, loadEverything, photoPath, pointsPath } from './contents';
import { tripPoints, trips } from '../trips/trips';

interface Backup {
  records: Lists<BackedUp>;
  attachments: ZipFiles;
}

function restoreSettings(local: Settings, backedUp: Settings): Settings | undefined {
  const rebateTaxByRegion = { ...local.rebateTaxByRegion, ...backedUp.rebateTaxByRegion };
  const merged = { ...local, ...backedUp, rebateTaxByRegion, syncEnabled: local.syncEnabled };
  return JSON.stringify(merged) === JSON.stringify(local) ? undefined : merged;
}

/** What the backup has that this device lacks. */
const findAdditions =
  ({ records, attachments }: Backup) =>
  async (dispatch: AppDispatch, getState: () => RootState) => {
    const missingPhotos = [];
    for (const { record } of records.scenarios) {
      const removed = scenarios.selectById(getState(), record.id)?.record.removedPhotoIds;
      for (const id of record.photoIds ?? []) {
        const wanted = attachments.has(photoPath(id)) && !removed?.includes(id);
        if (wanted && !(await dispatch(readPhoto(id)))) missingPhotos.push(newPhoto(id, record.id));
      }
    }
    const state = getState();
    const changed = records.scenarios.flatMap(({ record }) => {
      const local = scenarios.selectById(state, record.id)?.record;
      const merged = isLive(record) && restoreScenario(local, record, correctedNow(state));
      return merged && merged !== local ? merged : [];
    });
    return {
      scenarios: changed.filter(({ id }) => !selectScenario(state, id)),
      updatedScenarios: changed.filter(({ id }) => selectScenario(state, id)),
      photos: missingPhotos,
      fillUps: records.fillUps.filter(({ id }) => !fillUps.selectById(state, id)),
      trips: records.trips.filter(({ id }) => !trips.selectById(state, id)),
      settings: records.settings
        .slice(0, 1)
        .flatMap((backedUp) => restoreSettings(settings.select(state), backedUp) ?? []),
    };
  };

const byId = <T extends { id: string }>(records: T[]) =>
  Object.fromEntries(records.map((record) => [record.id, record]));

/** Resolves to whether all of it was written. Restoring again adds what was left. */
const merge =
  (backup: Backup): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const files = await dispatch(findAdditions(backup));
    for (const photo of files.photos) {
      const jpeg = await backup.attachments.get(photoPath(photo.id))?.();
      if (jpeg && !(await dispatch(storePhoto(photo, jpeg)))) return false;
    }
    for (const { id } of files.trips) {
      const points = await backup.attachments.get(pointsPath(id))?.();
      if (points) await tripPoints.write(id, points);
    }
    // Looked at again, since sync may have brought changes while the files were written.
    const additions = await dispatch(findAdditions({ ...backup, attachments: new Map() }));
    const written = await Promise.all([
      dispatch(saveChanged(...additions.scenarios, ...additions.updatedScenarios)),
      dispatch(fillUps.saveMany(byId(additions.fillUps))),
      dispatch(trips.saveMany(byId(additions.trips))),
      ...additions.settings.map((restored) => dispatch(settings.update(restored))),
    ]);
    return written.every(Boolean);
  };

export type RestoreOffer = Awaited<ReturnType<ReturnType<typeof inspectBackup>>>;

/** Checks a file and counts what it would add, changing nothing. Rejects with a BackupError. */
export const inspectBackup = (source: ByteSource) => async (dispatch: AppDispatch) => {
  const backup = await readBackup<BackedUp>(BACKUP_FORMATS, source);
  await dispatch(loadEverything());
  const additions = await dispatch(findAdditions(backup));
  return {
    counts: mapValues(additions, ({ length }) => length),
    restore: () => dispatch(merge(backup)),
  };
};

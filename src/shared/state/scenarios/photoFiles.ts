import { randomUUID } from 'expo-crypto';

import { newPhoto, type Photo } from '@/shared/domain/scenario/photo';
import { isLive } from '@/shared/domain/scenario/scenario';
import { fileFolder } from '@/shared/lib/storage/fileFolder';

import type { AppThunk } from '../store';
import { correctedNow, photos, saveChanged, scenarios, selectScenario } from './scenarios';

/** How long a deleted scenario can be brought back, with its photos. */
export const UNDO_MS = 8000;

export const photoFolder = fileFolder('photos');

/** Undefined when the file is missing or can't be read. */
export const readPhoto =
  (id: string): AppThunk<Promise<Uint8Array | undefined>> =>
  async (_, getState) => {
    const photo = photos.selectById(getState(), id);
    return photo && photoFolder.read(photo.localUri).catch(() => undefined);
  };

/** Writes the file, then its record. Resolves to whether both were saved. */
export const storePhoto =
  (photo: Photo, jpeg: Uint8Array): AppThunk<Promise<boolean>> =>
  (dispatch) =>
    photoFolder.write(photo.localUri, jpeg).then(
      () => dispatch(photos.add(photo.id, photo)),
      () => false,
    );

// Adding or removing a photo leaves `updatedAt` alone, so it never undoes another device's edit.

export const attachPhoto =
  (scenarioId: string, jpeg: Uint8Array): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const photo = newPhoto(randomUUID(), scenarioId);
    if (!(await dispatch(storePhoto(photo, jpeg)))) return false;
    const scenario = selectScenario(getState(), scenarioId);
    return (
      !!scenario &&
      dispatch(saveChanged({ ...scenario, photoIds: [...scenario.photoIds, photo.id] }))
    );
  };

export const removePhoto =
  (scenarioId: string, photoId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const scenario = selectScenario(getState(), scenarioId);
    if (!scenario) return;
    const photoIds = scenario.photoIds.filter((id) => id !== photoId);
    const removedPhotoIds = [...(scenario.removedPhotoIds ?? []), photoId];
    await dispatch(saveChanged({ ...scenario, photoIds, removedPhotoIds }));
    await dispatch(sweepPhotos([scenarioId]));
  };

/**
 * Removes the files of deleted scenarios and removed photos, for these scenarios or else for all.
 * A photo whose scenario is merely absent stays, since that record may have been set aside.
 */
export const sweepPhotos =
  (scenarioIds?: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const among = scenarioIds && new Set(scenarioIds);
    for (const { id, scenarioId, localUri } of Object.values(photos.selectTable(getState()))) {
      // A deletion that wasn't written is undone by the next launch.
      if (getState().records.writesFailing) return;
      const record = scenarios.selectById(getState(), scenarioId)?.record;
      if (!record || (isLive(record) && !record.removedPhotoIds?.includes(id))) continue;
      const undoable =
        !isLive(record) && correctedNow(getState()) - Date.parse(record.deletedAt) <= UNDO_MS;
      if (among ? !among.has(scenarioId) : undoable) continue;
      await photoFolder.remove(localUri).then(
        () => dispatch(photos.remove(id)),
        // The record stays, so the next launch tries again.
        () => undefined,
      );
    }
  };

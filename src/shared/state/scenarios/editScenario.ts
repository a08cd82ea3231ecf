import type { DealInput } from '@/shared/domain/deal/fields';
import { tombstoneOf, withDeal } from '@/shared/domain/scenario/edits';
import type { Scenario } from '@/shared/domain/scenario/scenario';

import type { AppThunk } from '../store';
import { sweepPhotos, UNDO_MS } from './photoFiles';
import { nextStamp, saveChanged, selectScenario } from './scenarios';

const edit =
  (id: string, change: (scenario: Scenario) => Scenario): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const scenario = selectScenario(getState(), id);
    if (!scenario) return false;
    return dispatch(saveChanged({ ...change(scenario), updatedAt: nextStamp(getState(), id) }));
  };

export const renameScenario = (id: string, name: string) =>
  edit(id, (scenario) => ({ ...scenario, name }));

export const editDeal = (id: string, input: DealInput) =>
  edit(id, (scenario) => withDeal(scenario, input));

/** Deletes at once, and gives back the way to undo it. The photo files go when that chance has passed. */
export const deleteScenarios =
  (ids: string[]): AppThunk<() => void> =>
  (dispatch, getState) => {
    const deleted = ids.flatMap((id) => selectScenario(getState(), id) ?? []);
    const stampOf = ({ id }: Scenario) => nextStamp(getState(), id);
    void dispatch(
      saveChanged(...deleted.map((scenario) => tombstoneOf(scenario, stampOf(scenario)))),
    );
    const sweep = setTimeout(() => dispatch(sweepPhotos(ids)), UNDO_MS + 1000);

    return () => {
      clearTimeout(sweep);
      const stillDeleted = deleted.filter(({ id }) => !selectScenario(getState(), id));
      void dispatch(
        saveChanged(
          ...stillDeleted.map((scenario) => ({ ...scenario, updatedAt: stampOf(scenario) })),
        ),
      );
    };
  };

import type { ScenarioRecord } from '@/shared/domain/scenario/scenario';
import { mergeRecords } from '@/shared/domain/sync/merge';
import { restamped } from '@/shared/domain/sync/policies';

import type { Table } from '../records/recordsSlice';
import type { SavedScenario } from '../scenarios/scenarios';

interface Outcome {
  accepted: ScenarioRecord[];
  /** Turned down for a stamp in the future, to be sent again with `stamp`. */
  tooEarly: ScenarioRecord[];
  stamp: string;
  received: ScenarioRecord[];
}

/** What a reply changes in `table`, which may have been edited while the call was in flight. */
export function reconcile(
  table: Table<SavedScenario>,
  { accepted, tooEarly, stamp, received }: Outcome,
): Table<SavedScenario> {
  const changes: Record<string, SavedScenario> = {};

  for (const record of accepted) {
    if (table[record.id]?.record === record) changes[record.id] = { record, queued: false };
  }
  for (const { id } of tooEarly) {
    const latest = table[id]?.record;
    if (latest) changes[id] = { record: restamped(latest, stamp), queued: true };
  }
  for (const theirs of received) {
    const ours = changes[theirs.id] ?? table[theirs.id];
    const record = ours?.queued ? mergeRecords(theirs, ours.record) : theirs;
    const next = { record, queued: record !== theirs };
    if (JSON.stringify(next) !== JSON.stringify(ours)) changes[record.id] = next;
  }
  return changes;
}

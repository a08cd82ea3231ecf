import { useEffect, useState } from 'react';

import { keysOf } from '@/shared/domain/objects';
import { checkEntitlement } from '@/shared/state/plus/entitlement';
import { useAppDispatch } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';
import { Fold } from '@/shared/ui/components/Fold';
import { ChoiceField } from '@/shared/ui/form/ChoiceField';
import { useToast } from '@/shared/ui/overlays/Toast';

import { addSampleDeals } from './sampleDeals';
import { readSwitches, SWITCHES, type Switches, writeSwitches } from './switches';
import { SimulatedDriveButton } from '../drive/SimulatedDriveButton';

const LABELS = { billing: 'App store', sync: 'In-memory sync server' };

/** The stand-ins' switches and sample data, folded away at the end of Settings. */
export function DevPanel() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [switches, setSwitches] = useState<Switches>();
  useEffect(() => void readSwitches().then(setSwitches), []);
  if (!switches) return null;

  async function change(next: Switches) {
    setSwitches(next);
    await writeSwitches(next);
    await dispatch(checkEntitlement());
  }

  return (
    <Fold testID="dev-panel" title="Development">
      {keysOf(SWITCHES).map((name) => (
        <ChoiceField<string>
          key={name}
          chips
          name={`dev-${name}`}
          label={LABELS[name]}
          values={SWITCHES[name]}
          labelOf={String}
          value={switches[name]}
          onChange={(value) => change({ ...switches, [name]: value })}
        />
      ))}
      <Button
        kind="secondary"
        label="Add sample deals"
        onPress={() =>
          dispatch(addSampleDeals()).then((count) =>
            toast({ message: `Added ${count} sample deals.` }),
          )
        }
      />
      <SimulatedDriveButton />
    </Fold>
  );
}

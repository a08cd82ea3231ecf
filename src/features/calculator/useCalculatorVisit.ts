import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { DealEditor } from '@/features/deal/dealEditor';
import { watchForeground } from '@/shared/lib/device/foreground';
import { completeCalculation } from '@/shared/state/plus/rating';
import { lastUsed } from '@/shared/state/settings';
import { useAppStore } from '@/shared/state/store';

/** Remembers this as the calculator last used, and counts its result when the user leaves it. */
export function useCalculatorVisit({ type, read }: DealEditor) {
  const store = useAppStore();
  useFocusEffect(
    useCallback(() => {
      if (lastUsed.select(store.getState()).calculator !== type)
        void store.dispatch(lastUsed.update({ calculator: type }));

      function leave() {
        const { input, evaluation } = read();
        if (evaluation.status === 'ready') void store.dispatch(completeCalculation(input));
      }
      const stopWatching = watchForeground((inForeground) => !inForeground && leave());
      return () => {
        stopWatching();
        leave();
      };
    }, [store, type, read]),
  );
}

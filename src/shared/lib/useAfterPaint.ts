import { startTransition, useEffect, useState } from 'react';

import { stopAll } from './signal';

/** Follows a changing value a frame behind, so that what matters more is drawn first. It starts undefined. */
export function useAfterPaint<T>(
  subscribe: (listener: () => void) => () => void,
  read: () => T,
): T | undefined {
  const [value, setValue] = useState<T>();
  useEffect(() => {
    let frame = 0;
    function follow() {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => startTransition(() => setValue(read())));
    }
    follow();
    return stopAll([subscribe(follow), () => cancelAnimationFrame(frame)]);
  }, [subscribe, read]);
  return value;
}

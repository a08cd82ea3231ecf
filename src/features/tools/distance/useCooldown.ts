import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

export type Cooldown = ReturnType<typeof useCooldown>;

/** Start and Stop take each other's place, so a double tap on one would press the other. */
export function useCooldown() {
  const [active, setActive] = useState(false);
  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(() => setActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [active]);
  return { active, begin: () => setActive(true) };
}

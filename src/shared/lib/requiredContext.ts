import { createContext, useContext } from 'react';

/** A context with no sensible default, and the hook that reads it. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | undefined>(undefined);
  function useRequired(): T {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`No ${name} was provided`);
    return value;
  }
  return [Context, useRequired] as const;
}

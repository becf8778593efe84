import { createContext, useContext } from 'react';

/** Returns a context and a hook that throws if no provider is mounted. */
export function createRequiredContext<T>(name: string) {
  const Context = createContext<T | undefined>(undefined);
  function useValue(): T {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`${name} has no provider`);
    return value;
  }
  return [Context, useValue] as const;
}

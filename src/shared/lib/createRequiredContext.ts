import {createContext, useContext, type Context} from 'react';

/** Returns a context and a hook that throws outside the context's provider. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === null) {
      throw new Error(`${contextName} has no provider above this component`);
    }
    return value;
  }

  return [RequiredContext, useRequiredContext];
}

import { type Context, useContext } from 'react';

/** Reads `context`, and throws when the component is rendered outside `providerName`. */
export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`Component is rendered outside ${providerName}`);
  return value;
}

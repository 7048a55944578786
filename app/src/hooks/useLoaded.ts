import { useEffect, useState } from 'react';

/** The outcome of `load`, which must keep its identity between renders. */
export function useLoaded<Value>(load: () => Promise<Value>): { value?: Value; failed?: boolean } {
  const [outcome, setOutcome] = useState<{ from: typeof load; value?: Value; failed?: boolean }>();
  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setOutcome({ from: load, value }),
      () => wanted && setOutcome({ from: load, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [load]);
  return outcome?.from === load ? outcome : {};
}

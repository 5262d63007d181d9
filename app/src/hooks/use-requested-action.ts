import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Home opens a screen with `?do=NAME`. That action is begun once, as soon as it is on offer. */
export function useRequestedAction<Name extends string>(
  offered: readonly Name[],
  begin: (name: Name) => void,
): void {
  const asked = useLocalSearchParams().do;
  const name = offered.find((each) => each === asked);
  const beginOnce = useEffectEvent((action: Name) => {
    router.setParams({ do: undefined });
    begin(action);
  });
  useEffect(() => {
    if (name) beginOnce(name);
  }, [name]);
}

import { useEffect, useState } from 'react';

import { useServices } from './useSession';

export function useIsUnlocked(): boolean {
  const { entitlement } = useServices();
  const [isUnlocked, setIsUnlocked] = useState(false);
  useEffect(() => {
    void entitlement.isUnlocked().then(setIsUnlocked);
  }, [entitlement]);
  return isUnlocked;
}

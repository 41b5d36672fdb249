import { useEffect, useState } from 'react';

import { useServices } from './useSession';

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);
  return isOnline;
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect } from 'react';

const PRELOAD_INTERVAL_MS = 400;

/** Renders the other tabs one by one after the launch, so that a first visit has nothing to mount. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timeoutIds = navigation.getState().routeNames.map((name, index) =>
      setTimeout(() => {
        const { routes, index: focusedIndex } = navigation.getState();
        if (routes[focusedIndex]?.name !== name) startTransition(() => navigation.preload(name));
      }, index * PRELOAD_INTERVAL_MS),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [navigation]);
}

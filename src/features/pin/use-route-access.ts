import { addEventListener } from "expo-linking";
import { useNavigation, useRoute } from "expo-router";
import { useEffect, useState } from "react";

/** The keys of the mounted routes whose gate is unlocked. A key is unique per navigation. */
const unlockedRouteKeys = new Set<string>();

interface RouteAccess {
  readonly isUnlocked: boolean;
  readonly unlockRoute: () => void;
}

/**
 * A route starts unlocked if it was pushed from an unlocked route. It locks again when a route
 * without access covers it, and when a deep link arrives, so that the link's route inherits nothing.
 */
export function useRouteAccess(isInitiallyUnlocked: boolean): RouteAccess {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [isUnlocked, setIsUnlocked] = useState(() => {
    const routes = navigation.getState()?.routes ?? [];
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    const isInherited = previousRoute !== undefined && unlockedRouteKeys.has(previousRoute.key);
    return isInitiallyUnlocked || isInherited;
  });

  useEffect(() => {
    if (!isUnlocked) return undefined;

    function lockRoute(): void {
      unlockedRouteKeys.delete(key);
      setIsUnlocked(false);
    }

    unlockedRouteKeys.add(key);
    const linkSubscription = addEventListener("url", lockRoute);
    // The navigator emits "state" after the effects of a newly pushed route have run.
    const removeStateListener = navigation.addListener("state", ({ data: { state } }) => {
      const focusedRoute = state.routes[state.index];
      if (focusedRoute === undefined || !unlockedRouteKeys.has(focusedRoute.key)) lockRoute();
    });
    return () => {
      unlockedRouteKeys.delete(key);
      linkSubscription.remove();
      removeStateListener();
    };
  }, [isUnlocked, key, navigation]);

  return { isUnlocked, unlockRoute: () => setIsUnlocked(true) };
}

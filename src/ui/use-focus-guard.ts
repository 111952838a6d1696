import { NavigationContext } from "expo-router/react-navigation";
import { use } from "react";

/**
 * Returns a function that runs `action` only while the calling screen is the focused one. A screen
 * still receives taps during its transition, and its save can finish after the user has left it.
 * Outside a navigator, `action` always runs.
 */
export function useFocusGuard(): (action: () => void) => void {
  const navigation = use(NavigationContext);
  return (action) => {
    if (navigation === undefined || navigation.isFocused()) action();
  };
}

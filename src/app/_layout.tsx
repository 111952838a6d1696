import { CrashScreen } from "@/features/shell/crash-screen";
import { RootLayout } from "@/features/shell/root-layout";
import { RouteErrorScreen } from "@/features/shell/route-error-screen";

export const unstable_settings = {
  // A deep link opens its screen over the tabs, so Back always has a target.
  anchor: "(tabs)",
  screenErrorBoundary: RouteErrorScreen,
};

export const ErrorBoundary = CrashScreen;

export default RootLayout;

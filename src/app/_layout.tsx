import { CrashScreen } from "@/features/shell/crash-screen";
import { RootLayout } from "@/features/shell/root-layout";

// A deep link opens its screen over the tabs, so Back always has a target.
export const unstable_settings = { anchor: "(tabs)" };

export const ErrorBoundary = CrashScreen;

export default RootLayout;

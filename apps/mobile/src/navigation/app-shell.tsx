import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { Fragment, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "../components/shared/toast";
import { useAdapters } from "../hooks/use-services";
import { useSession } from "../hooks/use-session";
import { CrashScreen } from "../screens/crash-screen";
import { NotAuthorisedScreen } from "../screens/not-authorised-screen";
import { SignInScreen } from "../screens/sign-in-screen";
import { fixedColors } from "../theme";
import { ThemeProvider } from "../theme/theme-provider";
import { SignedInApp } from "./signed-in-app";

void SplashScreen.preventAutoHideAsync();

/** Every UI provider, around the screens that the session's status calls for. */
export function AppShell() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider adapters={useAdapters()}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
              <SessionScreens />
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionScreens() {
  const { status, user } = useSession();
  const isRestoring = status === "restoring";

  useEffect(() => {
    if (!isRestoring) SplashScreen.hide();
  }, [isRestoring]);

  if (isRestoring) return null;
  if (status === "notAuthorised") return <NotAuthorisedScreen />;
  if (!user) return <SignInScreen />;
  return (
    <Fragment key={user.id}>
      <SignedInApp />
      <ToastHost />
    </Fragment>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: fixedColors.header },
});

import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";

import { CriticalAlertNotice } from "../components/frame/critical-alert-notice";
import { StatusAnnouncer } from "../components/frame/status-announcer";
import { useTheme } from "../theme";
import { RootStack } from "./root-stack";

export function SignedInApp() {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <RootStack />
      <CriticalAlertNotice />
      <StatusAnnouncer />
    </NavigationContainer>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../../theme";
import { ConnectionBanner } from "../frame/connection-banner";
import { CrisisBanner } from "../frame/crisis-banner";
import { Header, type HeaderProps } from "../frame/header";

interface ScreenProps extends HeaderProps {
  /** Drawn in place of the crisis banner, on a screen that is about the open crisis. */
  crisisBanner?: ReactNode;
  children: ReactNode;
}

/** The frame of a signed-in screen: header, banners and page. */
export function Screen({ crisisBanner, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A screen with a close button is a form, which a stray tap on the banner must not leave.
  const isForm = headerProps.leading === "close";

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Header {...headerProps} />
      {crisisBanner}

      {crisisBanner === undefined && <CrisisBanner isLink={!isForm} />}
      <ConnectionBanner />

      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
}));

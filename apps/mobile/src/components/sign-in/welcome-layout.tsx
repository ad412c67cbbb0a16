import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { darkTheme, fixedColors, spacing, ThemeContext } from "../../theme";
import { AuthorityIdentity } from "./authority-identity";

/** The page of the screens before sign-in, which is dark in both appearances. */
export function WelcomeLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={darkTheme}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.page}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <View aria-hidden style={[styles.artwork, { minHeight: insets.top + spacing.xl }]}>
          <Image
            source={require("../../../assets/sign-in-roads.png")}
            alt=""
            contentFit="cover"
            contentPosition="bottom"
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.statusBarCover, { height: insets.top }]} />
        </View>
        <View style={styles.body}>
          <AuthorityIdentity />
          {children}
        </View>
      </ScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: fixedColors.header },
  content: { flexGrow: 1 },
  artwork: { flexGrow: 1 },
  // The shadow fades the artwork out before it reaches the status bar.
  statusBarCover: {
    backgroundColor: fixedColors.header,
    boxShadow: `0 0 24px 20px ${fixedColors.header}`,
  },
  body: { gap: spacing.xl, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});

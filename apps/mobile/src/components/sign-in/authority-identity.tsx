import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAuthorityLogoUri, useOptionalConfig } from "../../hooks/use-config";
import { fixedColors, lightTheme, radius, spacing, ThemeContext } from "../../theme";
import { AppText } from "../shared/app-text";
import { Icon } from "../shared/icon";

/** The authority's logo and name. Nothing shows until the server has answered once. */
export function AuthorityIdentity() {
  const authorityName = useOptionalConfig()?.authority.name;
  const logoUri = useAuthorityLogoUri();
  const [hasLogoFailed, setHasLogoFailed] = useState(false);
  if (!authorityName) return null;

  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        {logoUri && !hasLogoFailed ? (
          <Image
            source={{ uri: logoUri }}
            accessibilityLabel={`${authorityName} logo`}
            contentFit="contain"
            onError={() => setHasLogoFailed(true)}
            style={styles.logo}
          />
        ) : (
          <ThemeContext value={lightTheme}>
            <Icon name="account-balance" size={32} />
          </ThemeContext>
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{authorityName}</AppText>
        <AppText color="textSecondary">Traffic supervision centre</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    backgroundColor: fixedColors.onHeader,
  },
  logo: { width: 46, height: 46, borderRadius: radius.sm },
  texts: { flex: 1 },
});

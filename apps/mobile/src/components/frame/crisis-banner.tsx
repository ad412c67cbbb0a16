import { StackActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useOpenCrisis } from "../../hooks/use-crisis";
import { BAR_MAX_FONT_SCALE, fixedColors, spacing, TOUCH_TARGET } from "../../theme";
import { AppText } from "../shared/app-text";
import { Icon } from "../shared/icon";
import { Touchable } from "../shared/touchable";

/** While a crisis is open, names it. With `isLink`, pressing it opens the Crisis tab. */
export function CrisisBanner({ isLink }: { isLink: boolean }) {
  const navigation = useNavigation();
  const crisis = useOpenCrisis();
  if (!crisis) return null;

  const content = (
    <>
      <Icon name="crisis-alert" size={18} color="onPrimary" />
      <AppText
        variant="subtitle"
        color="onPrimary"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.message}
      >
        <AppText
          variant="subtitle"
          color="onPrimary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.prefix}
        >
          Crisis open
        </AppText>
        {` · ${crisis.name}`}
      </AppText>
    </>
  );

  if (!isLink) return <View style={styles.banner}>{content}</View>;
  return (
    <Touchable
      aria-label={`Crisis open: ${crisis.name}`}
      onPress={() => navigation.dispatch(StackActions.popTo("Home", { screen: "Crisis" }))}
      style={styles.banner}
    >
      {content}
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: fixedColors.crisis,
  },
  message: { flex: 1, fontWeight: "500" },
  prefix: { fontWeight: "700" },
});

import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme";
import { BottomBar } from "../shared/bottom-bar";

/** Room under the focused field for its error and character count. */
const FIELD_FOOTER_HEIGHT = 40;

interface FormLayoutProps {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  /** The fields stay mounted while hidden, so that media goes on compressing. */
  isHidden: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling fields over a footer that rides on the keyboard. */
export function FormLayout({
  scrollRef,
  isHidden,
  footer,
  children,
}: FormLayoutProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so the footer's padding for it goes behind the keyboard.
  const coveredPadding = Math.max(useSafeAreaInsets().bottom - spacing.md, 0);

  return (
    <View style={isHidden ? styles.hidden : styles.fill}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - coveredPadding + FIELD_FOOTER_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredPadding }}>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <BottomBar>{footer}</BottomBar>
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: "none" },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});

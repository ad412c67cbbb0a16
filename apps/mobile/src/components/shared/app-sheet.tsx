import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { BackHandler, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, radius, spacing } from "../../theme";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet over the whole screen, as tall as its content. */
export function AppSheet({ isOpen, onClose, title, children }: SheetProps & { title: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not cover. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, { marginTop: insets.top + spacing.xl }]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            <SheetPanel onClose={onClose} bottomInset={insets.bottom}>
              <View style={styles.titleRow}>
                <AppText variant="title" role="heading" style={styles.fill}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
              </View>
              {children}
            </SheetPanel>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A sheet at the bottom of its parent, which stays usable behind it. */
export function InlineSheet({
  isOpen,
  onClose,
  accessibilityLabel,
  children,
}: SheetProps & { accessibilityLabel: string }) {
  // Only while its screen is in front, or back would close the sheet under a pushed screen.
  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, onClose]),
  );

  if (!isOpen) return null;
  return (
    <SheetPanel onClose={onClose} bottomInset={0}>
      <View role="region" aria-label={accessibilityLabel}>
        {children}
      </View>
    </SheetPanel>
  );
}

function SheetPanel({
  onClose,
  bottomInset,
  children,
}: Omit<SheetProps, "isOpen"> & { bottomInset: number }) {
  return (
    // The library's default makes the sheet one accessibility element, which hides its controls.
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      onClose={onClose}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: spacing.lg + bottomInset,
        }}
      >
        {/* VoiceOver's escape gesture reaches this view only if it is not flattened. */}
        <View collapsable={false} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles(({ colors, shadows, tones }) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.sm,
    marginBottom: spacing.xs,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: tones.gray.accent,
    opacity: 0.5,
  },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
}));

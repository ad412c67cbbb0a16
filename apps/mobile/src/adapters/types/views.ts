import type { StyleProp, ViewStyle } from "react-native";

export interface VideoPlayerProps {
  uri: string;
  headers?: Record<string, string>;
  /** The player pauses while false, for example when it is swiped out of view. */
  isActive: boolean;
  onLoad: () => void;
  onError: () => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A compact control that shows a date and opens the platform's calendar when pressed. */
export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
  colorScheme: "light" | "dark";
  accessibilityLabel: string;
}

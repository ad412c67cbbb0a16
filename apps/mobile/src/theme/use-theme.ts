import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { darkTheme, lightTheme, type Theme, type Tone } from "./tokens";

type TextColor = "text" | "textSecondary" | "link" | "onPrimary" | "onHeader" | "onHeaderSecondary";

/** The colours that text and icons may take. A tone stands for its text colour. */
export type ColorName = TextColor | Tone;

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

function isTone(name: ColorName): name is Tone {
  return name in lightTheme.tones;
}

export function useColor(name: ColorName): string {
  const theme = useTheme();
  return isTone(name) ? theme.tones[name].text : theme.colors[name];
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create<Styles>(buildStyles(lightTheme)),
    dark: StyleSheet.create<Styles>(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

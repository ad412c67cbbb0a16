import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { z } from "zod";

import type { Adapters } from "../adapters/types";
import { darkTheme, lightTheme } from "./tokens";
import { ThemeContext } from "./use-theme";

const STORAGE_KEY = "appearance";

const appearanceSchema = z.enum(["system", "light", "dark"]).catch("system");

export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
  appearance: Appearance;
  /** Applies at once, and rejects if the choice could not be stored for the next start. */
  setAppearance: (appearance: Appearance) => Promise<void>;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useAppearance(): AppearanceSetting {
  const setting = useContext(AppearanceContext);
  if (!setting) throw new Error("useAppearance requires a ThemeProvider ancestor");
  return setting;
}

interface ThemeProviderProps {
  adapters: Pick<Adapters, "storage" | "setNativeAppearance">;
  children: ReactNode;
}

/** Renders nothing until the stored appearance is read, so that the wrong theme never flashes. */
export function ThemeProvider({ adapters, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    adapters.storage.getItem(STORAGE_KEY).then(
      (storedValue) => setAppearance(appearanceSchema.parse(storedValue)),
      () => setAppearance("system"),
    );
  }, [adapters]);

  // Dialogs, pickers and the map are native views, which the theme's colours do not reach.
  useEffect(() => {
    if (appearance) adapters.setNativeAppearance(appearance);
  }, [adapters, appearance]);

  const setting = useMemo(
    () =>
      appearance && {
        appearance,
        setAppearance(nextAppearance: Appearance) {
          setAppearance(nextAppearance);
          return adapters.storage.setItem(STORAGE_KEY, nextAppearance);
        },
      },
    [adapters, appearance],
  );

  if (!setting) return null;
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={scheme === "dark" ? darkTheme : lightTheme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}

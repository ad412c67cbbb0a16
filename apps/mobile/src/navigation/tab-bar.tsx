import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, View } from "react-native";

import { AppText } from "../components/shared/app-text";
import { CountBadge } from "../components/shared/count-badge";
import { Icon, type IconName } from "../components/shared/icon";
import { Touchable } from "../components/shared/touchable";
import { useAlarmBadgeCount } from "../hooks/use-alarms";
import { useAlertBadgeCount } from "../hooks/use-alerts";
import { createThemedStyles, useColor, type ColorName } from "../theme";
import { playHaptic } from "../utils/haptics";
import type { TabParamList } from "./types";

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Map: "map",
  Events: "traffic",
  Alerts: "notifications",
  Alarms: "sensors",
  Logbook: "menu-book",
  Crisis: "crisis-alert",
};

// VoiceOver does not announce the "tab" role.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

interface TabBadge {
  count: number;
  /** Follows the count in the tab's accessibility label. */
  meaning: string;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const badges: Partial<Record<TabName, TabBadge>> = {
    Alerts: { count: useAlertBadgeCount(), meaning: "not acknowledged" },
    Alarms: { count: useAlarmBadgeCount(), meaning: "critical" },
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;

        function selectTab() {
          playHaptic("selection");
          // A list scrolls to its top on this event when its tab is already selected.
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <Tab
            key={route.key}
            name={name}
            badge={badges[name]}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

interface TabProps {
  name: TabName;
  badge: TabBadge | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function getTabColor(name: TabName, isSelected: boolean): ColorName {
  if (name === "Crisis") return "red";
  return isSelected ? "link" : "textSecondary";
}

function Tab({ name, badge, isSelected, onPress }: TabProps) {
  const styles = useStyles();
  const color = getTabColor(name, isSelected);
  const indicatorColor = useColor(color);

  return (
    <View style={styles.slot}>
      <Touchable
        role={TAB_ROLE}
        aria-label={badge?.count ? `${name}, ${badge.count} ${badge.meaning}` : name}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={name}
        onPress={onPress}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
        {/* Six labels share 320 pt, so like the system's tab bars they keep their size. */}
        <AppText
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, isSelected && styles.selectedLabel]}
        >
          {name}
        </AppText>
      </Touchable>
      {isSelected && <View style={[styles.indicator, { backgroundColor: indicatorColor }]} />}
      <CountBadge count={badge?.count ?? 0} variant="urgent" style={styles.badge} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  slot: { flex: 1 },
  tab: { alignItems: "center", justifyContent: "center", gap: 2, height: 56, paddingTop: 6 },
  // The Crisis tab is always red, so colour alone cannot say which tab is selected.
  indicator: {
    position: "absolute",
    top: -1,
    alignSelf: "center",
    width: 32,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  badge: { top: 6, left: "50%", marginLeft: 3 },
  label: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
  selectedLabel: { fontWeight: "700" },
}));

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useClosedCrisisRedirect } from "../hooks/use-closed-crisis-redirect";
import { useOpenCrisis } from "../hooks/use-crisis";
import { usePermission } from "../hooks/use-session";
import { AlarmsScreen } from "../screens/alarms-screen";
import { AlertsScreen } from "../screens/alerts-screen";
import { CrisisScreen } from "../screens/crisis-screen";
import { EventsScreen } from "../screens/events-screen";
import { LogbookScreen } from "../screens/logbook-screen";
import { MapScreen } from "../screens/map-screen";
import { TabBar } from "./tab-bar";
import type { TabParamList } from "./types";

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeTabs() {
  const canReadEvents = usePermission("events:read");
  const canReadAlerts = usePermission("alerts:read");
  const canReadAlarms = usePermission("alarms:read");
  const canReadLogbook = usePermission("logbook:read");
  const isCrisisOpen = useOpenCrisis() !== null;
  useClosedCrisisRedirect();

  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      {canReadEvents && <Tabs.Screen name="Events" component={EventsScreen} />}
      {canReadAlerts && <Tabs.Screen name="Alerts" component={AlertsScreen} />}
      {canReadAlarms && <Tabs.Screen name="Alarms" component={AlarmsScreen} />}
      {canReadLogbook && <Tabs.Screen name="Logbook" component={LogbookScreen} />}
      {isCrisisOpen && <Tabs.Screen name="Crisis" component={CrisisScreen} />}
    </Tabs.Navigator>
  );
}

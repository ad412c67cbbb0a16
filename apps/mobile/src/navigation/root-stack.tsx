import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

import { useOpenCrisis } from "../hooks/use-crisis";
import { usePermission } from "../hooks/use-session";
import { useSubmissionNotices } from "../hooks/use-submission-notices";
import { AlertDetailScreen } from "../screens/alert-detail-screen";
import { ComposeScreen } from "../screens/compose-screen";
import { CrisesScreen } from "../screens/crises-screen";
import { CrisisDetailScreen } from "../screens/crisis-detail-screen";
import { EquipmentHistoryScreen } from "../screens/equipment-history-screen";
import { EventDetailScreen } from "../screens/event-detail-screen";
import { MediaViewerScreen } from "../screens/media-viewer-screen";
import { NoCrisisScreen } from "../screens/no-crisis-screen";
import { OutboxScreen } from "../screens/outbox-screen";
import { ProfileScreen } from "../screens/profile-screen";
import { HomeTabs } from "./home-tabs";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26, a swipe anywhere goes back, which competes with panning a map or a zoomed photo. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** Registers only the screens that the user may see, so a screen leaves as soon as access ends. */
export function RootStack() {
  const isMotionReduced = useReducedMotion();
  const canReadMap = usePermission("map:read");
  const canReadEvents = usePermission("events:read");
  const canReadAlerts = usePermission("alerts:read");
  const canReadAlarms = usePermission("alarms:read");
  const canReadLogbook = usePermission("logbook:read");
  const isCrisisOpen = useOpenCrisis() !== null;
  // An external user's access ends with the crisis, without waiting for /me to reload.
  const hasAccess = canReadMap && (canReadEvents || isCrisisOpen);
  useSubmissionNotices();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
    >
      <Stack.Screen name="Home" component={hasAccess ? HomeTabs : NoCrisisScreen} />
      {canReadEvents && <Stack.Screen name="EventDetail" component={EventDetailScreen} />}
      {canReadAlerts && <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />}
      {canReadAlarms && <Stack.Screen name="EquipmentHistory" component={EquipmentHistoryScreen} />}
      {canReadLogbook && <Stack.Screen name="Crises" component={CrisesScreen} />}
      {canReadLogbook && <Stack.Screen name="CrisisDetail" component={CrisisDetailScreen} />}
      {hasAccess && (
        <Stack.Screen name="Compose" component={ComposeScreen} options={EDGE_SWIPE_ONLY} />
      )}
      {/* Not a modal, which iOS would present above the toasts and the critical alert notice. */}
      <Stack.Screen
        name="MediaViewer"
        component={MediaViewerScreen}
        navigationKey={String(hasAccess)}
        options={{ ...EDGE_SWIPE_ONLY, animation: "fade" }}
      />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
    </Stack.Navigator>
  );
}

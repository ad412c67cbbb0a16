import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { renderWithServices } from "../../../test/render-with-services";
import type { RootStackParamList } from "../../navigation/types";
import { AlertDetailScreen } from "../alert-detail-screen";
import { CrisisDetailScreen } from "../crisis-detail-screen";
import { EquipmentHistoryScreen } from "../equipment-history-screen";

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderRoute(route: ReactElement) {
  return renderWithServices(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{route}</Stack.Navigator>
    </NavigationContainer>,
  );
}

it("says that an unknown crisis was not found", async () => {
  await renderRoute(
    <Stack.Screen
      name="CrisisDetail"
      component={CrisisDetailScreen}
      initialParams={{ crisisId: "unknown" }}
    />,
  );

  expect(screen.getByRole("heading", { name: "Crisis not found" })).toBeOnTheScreen();
});

it("says that an unknown alert is no longer available", async () => {
  await renderRoute(
    <Stack.Screen
      name="AlertDetail"
      component={AlertDetailScreen}
      initialParams={{ alertId: "unknown" }}
    />,
  );

  expect(await screen.findByText("This alert is no longer available")).toBeOnTheScreen();
});

it("says that unknown equipment has no alarms", async () => {
  await renderRoute(
    <Stack.Screen
      name="EquipmentHistory"
      component={EquipmentHistoryScreen}
      initialParams={{ equipmentId: "unknown", equipmentName: "Tunnel fan 9" }}
    />,
  );

  expect(await screen.findByText("No alarms for this equipment")).toBeOnTheScreen();
});

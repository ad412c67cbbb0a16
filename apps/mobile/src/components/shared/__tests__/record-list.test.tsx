import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen } from "@testing-library/react-native";
import { ScrollView, Text } from "react-native";

import { advanceTime } from "../../../../test/test-device";
import type { ListResult } from "../../../hooks/list-result";
import { RecordList } from "../record-list";

const Stack = createNativeStackNavigator();

async function renderList(overrides: Partial<ListResult<string>>, hasFloatingButton = false) {
  jest.useFakeTimers();
  const list: ListResult<string> = {
    items: ["First", "Second"],
    status: "ready",
    isRefreshing: false,
    hasMore: false,
    isLoadingMore: false,
    refresh: jest.fn(),
    loadMore: jest.fn(),
    ...overrides,
  };
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="List">
          {() => (
            <RecordList
              list={list}
              getKey={(item) => item}
              renderItem={(item) => <Text>{item}</Text>}
              header={<Text>Filters</Text>}
              empty={{ icon: "inbox", title: "Empty" }}
              hasFloatingButton={hasFloatingButton}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await advanceTime(100);
  return list;
}

it.each(["loading", "ready", "error", "offline"] as const)(
  "keeps the header while an empty list is %s",
  async (status) => {
    await renderList({ items: [], status });

    expect(screen.getByText("Filters")).toBeOnTheScreen();
  },
);

it("loads more when the last row is in view", async () => {
  const list = await renderList({ hasMore: true });

  expect(list.loadMore).toHaveBeenCalledTimes(1);
});

it("does not load past the end of the history", async () => {
  const list = await renderList({ hasMore: false });

  expect(list.loadMore).not.toHaveBeenCalled();
});

it("shows a spinner under the rows while loading more", async () => {
  await renderList({ hasMore: true, isLoadingMore: true });

  expect(screen.getByRole("progressbar", { name: "Loading more" })).toBeOnTheScreen();
});

it("leaves room for a floating button under the last row", async () => {
  await renderList({}, true);

  expect(screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle.paddingBottom).toBe(80);
});

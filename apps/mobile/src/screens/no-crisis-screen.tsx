import { EmptyState } from "../components/shared/empty-state";
import { Screen } from "../components/shared/screen";
import { ScreenScroll } from "../components/shared/screen-scroll";
import { APP_NAME } from "../constants/brand";

/** The home screen of an external user, who has no access between crises. */
export function NoCrisisScreen() {
  return (
    <Screen title={APP_NAME} crisisBanner={null}>
      <ScreenScroll>
        <EmptyState
          icon="crisis-alert"
          title="No crisis open"
          message="The map and the crisis logbook appear here as soon as the control room opens a crisis."
        />
      </ScreenScroll>
    </Screen>
  );
}

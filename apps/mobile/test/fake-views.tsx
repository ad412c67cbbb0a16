import type { ReactElement } from "react";
import { View } from "react-native";

import type { DatePickerProps, VideoPlayerProps } from "../src/adapters/types";

/** Find it by its label. Its props are on the element, so `fireEvent(player, "load")` works. */
export function FakeVideoPlayer(props: VideoPlayerProps): ReactElement {
  return <View accessible {...props} />;
}

/** Find it by its label, and pick a date with `fireEvent(picker, "change", date)`. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <View accessible {...props} />;
}

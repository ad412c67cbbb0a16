import { act, render } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";

import { NativeVideoPlayer } from "../video-player";

jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: "VideoView" }));

function renderPlayer(props = {}) {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  useVideoPlayer.mockReturnValue(player);
  render(<NativeVideoPlayer uri="https://gantry.example/media/1" isActive {...props} />);
  return player;
}

it("sends the authorization header with the video's requests", () => {
  renderPlayer({ headers: { Authorization: "Bearer token" } });

  expect(useVideoPlayer).toHaveBeenLastCalledWith({
    uri: "https://gantry.example/media/1",
    headers: { Authorization: "Bearer token" },
  });
});

it("does not play while it is out of view", () => {
  const player = renderPlayer({ isActive: false });

  expect(player.play).not.toHaveBeenCalled();
});

it("reports a playback error", () => {
  const onError = jest.fn();
  const player = renderPlayer({ onError });

  act(() => player.addListener.mock.calls[0][1]({ status: "error" }));

  expect(onError).toHaveBeenCalledTimes(1);
});

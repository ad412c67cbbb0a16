import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";

import type { VideoPlayerProps } from "../types";

export function NativeVideoPlayer({
  uri,
  headers,
  isActive,
  onLoad,
  onError,
  accessibilityLabel,
  style,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri, headers });

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "readyToPlay") {
      onLoad();
    } else if (status === "error") {
      onError();
    }
  });

  useEffect(() => {
    if (isActive) {
      player.play();
    } else {
      player.pause();
    }
  }, [player, isActive]);

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      accessibilityLabel={accessibilityLabel}
      style={style}
    />
  );
}

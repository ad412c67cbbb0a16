import type { VideoPlayerProps } from "@gantry/mobile/src/adapters/types";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

/** A `<video>` element cannot send headers, so this downloads the file first. */
export function PreviewVideoPlayer({
  uri,
  headers,
  isActive,
  onLoad,
  onError,
  accessibilityLabel,
  style,
}: VideoPlayerProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();

  const downloadVideo = useEffectEvent(async () => {
    const response = await fetch(uri, { headers }).catch(() => null);
    if (response?.ok) {
      setObjectUrl(URL.createObjectURL(await response.blob()));
    } else {
      onError();
    }
  });
  useEffect(() => {
    void downloadVideo();
  }, [uri]);

  return (
    <View style={style}>
      {isActive && objectUrl && (
        <video
          src={objectUrl}
          controls
          autoPlay
          aria-label={accessibilityLabel}
          onLoadedData={onLoad}
          onError={onError}
          style={{ width: "100%", height: "100%" }}
        />
      )}
    </View>
  );
}

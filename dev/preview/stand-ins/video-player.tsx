import type { VideoPlayerProps } from "@gantry/mobile/src/adapters/types";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

async function downloadFile(uri: string, headers?: Record<string, string>): Promise<string> {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} answered ${response.status}.`);
  }
  return URL.createObjectURL(await response.blob());
}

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

  const startDownload = useEffectEvent(() => {
    downloadFile(uri, headers).then(setObjectUrl, onError);
  });
  useEffect(() => startDownload(), [uri]);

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

import { useIsFocused } from "@react-navigation/native";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMediaLoad } from "../../hooks/use-media-load";
import { useAdapters } from "../../hooks/use-services";
import type { MediaItem } from "../../types/media-item";
import { getContainedSize, type Size } from "../../utils/zoom";
import { MediaPageStatus } from "./media-page-status";
import { ZoomView } from "./zoom-view";

interface MediaPageProps {
  item: MediaItem;
  label: string;
  viewport: Size;
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One photo or video of the full-screen viewer. */
export function MediaPage({
  item,
  label,
  viewport,
  isActive,
  isZoomed,
  onZoomChange,
}: MediaPageProps): ReactElement {
  const { VideoPlayer } = useAdapters();
  const isScreenFocused = useIsFocused();
  const { source, status, onLoad, onError, retry } = useMediaLoad(item, "original");
  const [photoSize, setPhotoSize] = useState(viewport);

  // A video can be 50 MB, so it is not downloaded until its page has been shown.
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) {
    setWasActive(true);
  }

  return (
    <View aria-hidden={!isActive} style={[styles.page, viewport]}>
      {source && item.kind === "photo" && (
        <ZoomView
          viewport={viewport}
          content={getContainedSize(photoSize, viewport)}
          isZoomed={isZoomed}
          onZoomChange={onZoomChange}
        >
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            draggable={false}
            accessible
            accessibilityLabel={label}
            onLoad={(event) => {
              setPhotoSize(event.source);
              onLoad();
            }}
            onError={onError}
            style={styles.content}
          />
        </ZoomView>
      )}
      {source && item.kind === "video" && wasActive && (
        <VideoPlayer
          uri={source.uri}
          headers={source.headers}
          isActive={isActive && isScreenFocused}
          accessibilityLabel={label}
          onLoad={onLoad}
          onError={onError}
          style={styles.content}
        />
      )}
      {status !== "ready" && <MediaPageStatus kind={item.kind} status={status} onRetry={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
  content: { flex: 1 },
});

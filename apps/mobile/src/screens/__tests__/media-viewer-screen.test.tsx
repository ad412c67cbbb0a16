import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { buildAlert, buildEvent, buildMedia } from "../../../test/factories";
import { pressControl } from "../../../test/navigation";
import { renderEventDetail, setConnected } from "../../../test/record-screens";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

let device: TestDevice;

function getPhoto() {
  const images = screen.UNSAFE_getAllByType(Image);
  return images.find((image) => image.props.accessibilityLabel === "Photo 1 of 2")!;
}

function queryPlayer() {
  return screen.UNSAFE_queryByType(device.adapters.VideoPlayer);
}

async function rotateAccessToken() {
  await act(async () => device.server.expireAccessTokens());
  await advanceTime(35_000);
}

beforeEach(async () => {
  device = createTestDevice();
  const media = [
    buildMedia({ id: "photo-1" }),
    buildMedia({ id: "video-1", kind: "video", durationSec: 24 }),
  ];
  device.server.events.put(buildEvent({ media }));
  await renderEventDetail(device);
});

describe("a photo", () => {
  beforeEach(() => pressControl("Photo 1 of 2"));

  it("is requested with the access token", () => {
    expect(getPhoto().props.source).toMatchObject({
      uri: "https://gantry.example.test/media/photo-1",
      headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
    });
  });

  it("keeps its cache key when the access token changes", async () => {
    const { headers, cacheKey } = getPhoto().props.source;

    await rotateAccessToken();

    expect(getPhoto().props.source.headers).not.toEqual(headers);
    expect(getPhoto().props.source.cacheKey).toBe(cacheKey);
  });

  it("shows a spinner until it has loaded", () => {
    expect(screen.getByLabelText("Loading photo")).toBeOnTheScreen();

    fireEvent(getPhoto(), "load", { source: { width: 1_920, height: 1_080 } });

    expect(screen.queryByLabelText("Loading photo")).toBeNull();
  });

  it("says that it could not be loaded", () => {
    fireEvent(getPhoto(), "error");

    expect(screen.getByText("This photo could not be loaded")).toBeOnTheScreen();
  });

  it("loads again on Retry", async () => {
    fireEvent(getPhoto(), "error");

    await pressControl("Retry");

    expect(screen.getByLabelText("Loading photo")).toBeOnTheScreen();
  });

  it("says that it needs a connection while offline", async () => {
    await setConnected(device, false);

    fireEvent(getPhoto(), "error");

    expect(screen.getByText("This photo will load when you are back online.")).toBeOnTheScreen();
  });

  it("loads again when the connection returns", async () => {
    await setConnected(device, false);
    fireEvent(getPhoto(), "error");

    await setConnected(device, true);

    expect(screen.getByLabelText("Loading photo")).toBeOnTheScreen();
  });

  it("does not start downloading the video beside it", () => {
    expect(queryPlayer()).toBeNull();
  });

  it("gives way to the next item on a swipe", () => {
    const nativeEvent = { contentOffset: { x: 390 }, layoutMeasurement: { width: 390 } };

    fireEvent.scroll(getPhoto(), { nativeEvent });

    expect(screen.getByRole("heading", { name: "2 of 2" })).toBeOnTheScreen();
  });
});

describe("a video", () => {
  beforeEach(() => pressControl("Video 2 of 2, 0:24"));

  it("plays when it is opened", () => {
    expect(queryPlayer()?.props).toMatchObject({
      uri: "https://gantry.example.test/media/video-1",
      isActive: true,
    });
  });

  it("pauses when another item is shown", async () => {
    await pressControl("Photo 1 of 2", "tab");

    expect(queryPlayer()?.props.isActive).toBe(false);
  });

  it("pauses while a critical alert's screen covers it", async () => {
    device.server.alerts.put(buildAlert({ severity: "critical" }));
    await advanceTime(1_000);

    await pressControl(/^New critical alert/);

    expect(queryPlayer()?.props.isActive).toBe(false);
  });

  it("keeps its source while playing when the access token changes", async () => {
    fireEvent(queryPlayer()!, "load");
    const { headers } = queryPlayer()!.props;

    await rotateAccessToken();

    expect(queryPlayer()?.props.headers).toEqual(headers);
  });

  it("reloads with the new token when the previous one is refused", async () => {
    fireEvent(queryPlayer()!, "load");
    const { headers } = queryPlayer()!.props;
    await rotateAccessToken();

    fireEvent(queryPlayer()!, "error");

    expect(queryPlayer()!.props.headers).not.toEqual(headers);
  });
});

import type {
  MediaPicker,
  MediaProcessor,
  MediaSource,
  PermissionState,
  PickedMedia,
} from "../src/adapters/types";
import type { FakeFileStore } from "./fake-storage";

const DEFAULT_FILE_BYTES = 200_000;

export class FakeMediaPicker implements MediaPicker {
  readonly permissions: Record<MediaSource, PermissionState> = {
    camera: "granted",
    library: "granted",
  };
  /** The user's answer to a prompt for an undetermined permission. */
  promptAnswer: PermissionState = "granted";
  /** What the camera or library returns next, once. Empty means that the user cancels. */
  nextMedia: PickedMedia[] = [];
  recoveredMedia: PickedMedia[] = [];

  constructor(private readonly files: FakeFileStore) {}

  async getPermission(source: MediaSource): Promise<PermissionState> {
    return this.permissions[source];
  }

  async requestPermission(source: MediaSource): Promise<PermissionState> {
    if (this.permissions[source] === "undetermined") this.permissions[source] = this.promptAnswer;
    return this.permissions[source];
  }

  async captureMedia(): Promise<PickedMedia[]> {
    return this.takeMedia(this.nextMedia);
  }

  async pickFromLibrary(): Promise<PickedMedia[]> {
    return this.takeMedia(this.nextMedia);
  }

  async recoverPendingMedia(): Promise<PickedMedia[]> {
    return this.takeMedia(this.recoveredMedia);
  }

  /** Creates the files that the test has not added itself. */
  private takeMedia(queue: PickedMedia[]): PickedMedia[] {
    const media = queue.splice(0);
    for (const { uri } of media) {
      if (!this.files.temporaryFiles.has(uri)) this.files.addTemporaryFile(uri, DEFAULT_FILE_BYTES);
    }
    return media;
  }
}

export class FakeMediaProcessor implements MediaProcessor {
  measuredDurationSec = 10;
  /** The size of a compressed video. Null keeps the size of its source. */
  compressedVideoBytes: number | null = null;

  constructor(private readonly files: FakeFileStore) {}

  async compressPhoto(uri: string): Promise<string> {
    return this.deriveFile(uri, "compressed.jpg", DEFAULT_FILE_BYTES);
  }

  async compressVideo(uri: string, onProgress: (fraction: number) => void): Promise<string> {
    onProgress(1);
    return this.deriveFile(uri, "compressed.mp4", this.compressedVideoBytes);
  }

  async measureVideoDurationSec(): Promise<number> {
    return this.measuredDurationSec;
  }

  async createVideoPoster(uri: string): Promise<string> {
    return this.deriveFile(uri, "poster.jpg", DEFAULT_FILE_BYTES);
  }

  private deriveFile(uri: string, suffix: string, sizeBytes: number | null): string {
    const storedName = uri.replace(`${this.files.documentDirectory}/`, "");
    const source = this.files.temporaryFiles.get(uri) ?? this.files.storedFiles.get(storedName);
    if (!source) throw new Error(`No file at ${uri}`);
    this.files.addTemporaryFile(`${uri}.${suffix}`, sizeBytes ?? source.sizeBytes);
    return `${uri}.${suffix}`;
  }
}

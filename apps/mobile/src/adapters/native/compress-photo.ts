import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

export async function compressPhoto(uri: string, maxSidePx: number): Promise<string> {
  // The picker's width and height ignore EXIF orientation on some phones, so measure the decoded image.
  const decoder = ImageManipulator.manipulate(uri);
  const original = await decoder.renderAsync();
  const context = ImageManipulator.manipulate(original);
  if (Math.max(original.width, original.height) > maxSidePx) {
    context.resize(original.width > original.height ? { width: maxSidePx } : { height: maxSidePx });
  }
  const resized = await context.renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded 48-megapixel photo takes about 200 MB, too much to leave to the garbage collector.
  for (const nativeObject of [decoder, original, context, resized]) {
    nativeObject.release();
  }
  return saved.uri;
}

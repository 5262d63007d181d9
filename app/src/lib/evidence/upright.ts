import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONG_SIDE = 1920;

/** A scratch copy with the EXIF rotation applied to its pixels, and no larger than is useful. */
export async function uprightCopy(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = LONG_SIDE / Math.max(image.width, image.height);
  if (scale < 1) {
    context.resize({
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
    });
    image.release();
    image = await context.renderAsync();
  }
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 })).uri;
  } finally {
    image.release();
    context.release();
  }
}

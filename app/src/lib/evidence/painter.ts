import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import {
  ImageFormat,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkParagraph,
  type SkTypefaceFontProvider,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { type Bytes, JPEG_QUALITY, type Painter } from './painter-type';
import { SIGNATURE_SIZE, SIGNATURE_STYLE } from './signature';
import { layOutWatermark, type Size, WATERMARK_COLOURS } from './watermark-layout';

const FAMILY = 'Noto Sans SC';
const UNBOUNDED = 100_000;

function made<T>(thing: T | null, name: string): T {
  if (thing === null) throw new Error(`Skia could not make the ${name}`);
  return thing;
}

async function loadFonts(): Promise<SkTypefaceFontProvider> {
  const { localUri, uri } = await Asset.fromModule(NotoSansSC_400Regular).downloadAsync();
  const data = await Skia.Data.fromURI(localUri ?? uri);
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(made(Skia.Typeface.MakeFreeTypeFaceFromData(data), 'typeface'), FAMILY);
  return provider;
}

let fonts: SkTypefaceFontProvider | undefined;

async function prepare(): Promise<SkTypefaceFontProvider> {
  fonts ??= await loadFonts();
  return fonts;
}

/** A paragraph rather than plain text, because it finds rare characters in the system's fonts. */
function lineOf(text: string, fontSize: number, provider: SkTypefaceFontProvider): SkParagraph {
  const paragraph = Skia.ParagraphBuilder.Make({}, provider)
    .pushStyle({ fontFamilies: [FAMILY], fontSize, color: Skia.Color(WATERMARK_COLOURS.text) })
    .addText(text)
    .build();
  paragraph.layout(UNBOUNDED);
  return paragraph;
}

function render(size: Size, format: ImageFormat, draw: (canvas: SkCanvas) => void): Bytes {
  const surface = made(Skia.Surface.Make(size.width, size.height), 'surface');
  draw(surface.getCanvas());
  const picture = surface.makeImageSnapshot();
  const bytes = new Uint8Array(picture.encodeToBytes(format, JPEG_QUALITY * 100));
  // The garbage collector cannot see how large these are.
  picture.dispose();
  surface.dispose();
  return bytes;
}

export const painter: Painter = {
  prepare,

  async watermark(uri, text) {
    const provider = await prepare();
    const photo = made(Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri)), 'photo');
    const size = { width: photo.width(), height: photo.height() };
    const { band, lines, fontSize } = layOutWatermark(text, size, (line, atSize) =>
      lineOf(line, atSize, provider).getMaxIntrinsicWidth(),
    );
    const bytes = render(size, ImageFormat.JPEG, (canvas) => {
      canvas.drawImage(photo, 0, 0);
      const shade = Skia.Paint();
      shade.setColor(Skia.Color(WATERMARK_COLOURS.band));
      canvas.drawRect(band, shade);
      for (const line of lines) {
        const paragraph = lineOf(line.text, fontSize, provider);
        paragraph.paint(canvas, line.x, line.middle - paragraph.getHeight() / 2);
      }
    });
    photo.dispose();
    return bytes;
  },

  async signature(path) {
    return render(SIGNATURE_SIZE, ImageFormat.PNG, (canvas) => {
      const pen = Skia.Paint();
      pen.setColor(Skia.Color(SIGNATURE_STYLE.ink));
      pen.setStyle(PaintStyle.Stroke);
      pen.setStrokeWidth(SIGNATURE_STYLE.strokeWidth);
      pen.setStrokeCap(StrokeCap.Round);
      pen.setStrokeJoin(StrokeJoin.Round);
      canvas.clear(Skia.Color(SIGNATURE_STYLE.paper));
      canvas.drawPath(made(Skia.Path.MakeFromSVGString(path), 'path'), pen);
    });
  },
};

import { type Bytes, JPEG_QUALITY, type Painter } from './painter-type';
import { SIGNATURE_SIZE, SIGNATURE_STYLE } from './signature';
import { layOutWatermark, type Size, WATERMARK_COLOURS } from './watermark-layout';

const fontAt = (size: number): string =>
  `${size}px "Noto Sans SC", "PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC", sans-serif`;

async function render(
  { width, height }: Size,
  type: string,
  draw: (context: CanvasRenderingContext2D) => void,
): Promise<Bytes> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  draw(context);
  // Chromium's toBlob waits for idle moments, which a slow phone with its camera on may not have.
  const file = canvas.toDataURL(type, JPEG_QUALITY);
  if (!file.startsWith(`data:${type}`)) throw new Error('The browser could not encode the picture');
  return new Uint8Array(await (await fetch(file)).arrayBuffer());
}

export const painter: Painter = {
  // The browser's own fonts are ready.
  prepare: () => Promise.resolve(),

  async watermark(uri, text) {
    const photo = Object.assign(new Image(), { src: uri });
    await photo.decode();
    return render(photo, 'image/jpeg', (context) => {
      const { band, lines, fontSize } = layOutWatermark(text, photo, (line, atSize) => {
        context.font = fontAt(atSize);
        return context.measureText(line).width;
      });
      context.drawImage(photo, 0, 0);
      context.fillStyle = WATERMARK_COLOURS.band;
      context.fillRect(band.x, band.y, band.width, band.height);
      context.fillStyle = WATERMARK_COLOURS.text;
      context.font = fontAt(fontSize);
      context.textBaseline = 'middle';
      for (const line of lines) context.fillText(line.text, line.x, line.middle);
    });
  },

  signature: (path) =>
    render(SIGNATURE_SIZE, 'image/png', (context) => {
      context.fillStyle = SIGNATURE_STYLE.paper;
      context.fillRect(0, 0, SIGNATURE_SIZE.width, SIGNATURE_SIZE.height);
      context.strokeStyle = SIGNATURE_STYLE.ink;
      context.lineWidth = SIGNATURE_STYLE.strokeWidth;
      context.lineCap = 'round';
      context.lineJoin = 'round';
      context.stroke(new Path2D(path));
    }),
};

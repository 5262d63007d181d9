import jsQR from 'jsqr';

interface Detected {
  format: 'qr_code';
  rawValue: string;
  boundingBox: DOMRect;
}

/** As much of `BarcodeDetector` as expo-camera uses. */
export class PlainDetector {
  private readonly canvas = document.createElement('canvas');

  async detect(frame: ImageBitmap): Promise<Detected[]> {
    const { width, height } = frame;
    const context = Object.assign(this.canvas, { width, height }).getContext('2d');
    if (!context) return [];
    context.drawImage(frame, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const code = jsQR(data, width, height, { inversionAttempts: 'dontInvert' });
    const boundingBox = new DOMRect(0, 0, width, height);
    return code?.data ? [{ format: 'qr_code', rawValue: code.data, boundingBox }] : [];
  }
}

import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left to itself, expo-camera fetches this reader from a public CDN and hides any failure. */
export async function prepareReader(): Promise<void> {
  if ('BarcodeDetector' in globalThis) return;
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  const overrides = { locateFile: () => Asset.fromModule(reader).uri };
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
}

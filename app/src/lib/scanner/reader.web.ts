import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

async function loadZxing(): Promise<unknown> {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } =
    await import('barcode-detector');
  // Left to itself, it fetches this file from a public CDN.
  const overrides = { locateFile: () => Asset.fromModule(reader).uri };
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
  return BarcodeDetector;
}

/**
 * Puts our decoder where expo-camera looks for one. The browser's own is never used: on Android
 * without Google services it exists and finds nothing. Before Chrome 97 and iOS 16 the page's
 * policy also forbids WebAssembly, so those get a decoder in plain JavaScript.
 */
export async function prepareReader(): Promise<void> {
  const BarcodeDetector = await loadZxing().catch(
    async () => (await import('./plain-detector')).PlainDetector,
  );
  Object.assign(globalThis, { BarcodeDetector });
}

/**
 * The phone's drawing code, run on Skia itself (CanvasKit) with the bundled font.
 *
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 */
import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { painter } from '../painter';
import { isSigned, pathOf, SIGNATURE_SIZE } from '../signature';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('@shopify/react-native-skia', () => {
  const { JsiSkApi } = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web');
  const api = JsiSkApi(Reflect.get(globalThis, 'CanvasKit'));
  api.Data.fromURI = async (uri: string) =>
    api.Data.fromBytes(mockFiles.get(uri) ?? jest.requireActual('node:fs').readFileSync(uri));
  return { ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types'), Skia: api };
});

jest.mock('expo-asset', () => {
  const localUri =
    require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf');
  return { Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri }) }) } };
});

const [WIDTH, HEIGHT, GREY] = [1080, 1440, 128];

beforeAll(() => {
  const surface = Skia.Surface.Make(WIDTH, HEIGHT)!;
  surface.getCanvas().clear(Skia.Color('#808080'));
  mockFiles.set('photo', surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 95));
});

function decode(file: Uint8Array) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(file))!;
  const rgba = image.readPixels()!;
  const [width, height] = [image.width(), image.height()];
  const shade = (x: number, y: number) => rgba[(y * width + x) * 4]!;
  const white: { x: number; y: number }[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) if (shade(x, y) > 200) white.push({ x, y });
  }
  const rows = new Set(white.map(({ y }) => y));
  const textLines = [...rows].filter((y) => !rows.has(y - 1)).length;
  return { width, height, shade, white, textLines };
}

const stamped = async (text: string) => decode(await painter.watermark('photo', text));

test('the watermark is in the pixels of the JPEG, and the scene above it is untouched', async () => {
  const file = await painter.watermark(
    'photo',
    '2027-01-06 09:30\nGPS 31.2, 121.4\n张伟\n华东化工',
  );
  const picture = decode(file);

  expect([...file.slice(0, 2)]).toEqual([0xff, 0xd8]);
  expect([picture.width, picture.height]).toEqual([WIDTH, HEIGHT]);
  expect(picture.shade(WIDTH / 2, HEIGHT / 2)).toBeCloseTo(GREY, -1);
  expect(picture.shade(WIDTH - 5, HEIGHT - 5)).toBeLessThan(GREY / 2);
  expect(picture.textLines).toBe(4);
});

test('Chinese is drawn as its own characters, not as boxes', async () => {
  const [oneStroke, manyStrokes] = [await stamped('一一一'), await stamped('囊囊囊')];

  expect(oneStroke.white.length).toBeGreaterThan(50);
  expect(manyStrokes.white.length).toBeGreaterThan(oneStroke.white.length * 3);
});

test('a long Chinese name wraps and stays inside the picture', async () => {
  const [one, long] = [await stamped('国'), await stamped('国'.repeat(70))];

  expect(long.textLines).toBe(3);
  expect(long.white.filter(({ x }) => x > WIDTH - 20)).toEqual([]);
  expect(long.white.length / one.white.length).toBeGreaterThan(60);
});

/** The JPEG with an EXIF block that holds only this orientation. */
function tagged(jpeg: Uint8Array, orientation: number) {
  const tiff = `4d4d002a00000008 0001 011200030000000100 0${orientation} 0000 00000000`;
  const block = Buffer.from(`ffe10022 457869660000 ${tiff}`.replaceAll(' ', ''), 'hex');
  return Uint8Array.from([...jpeg.slice(0, 2), ...block, ...jpeg.slice(2)]);
}

test.each([
  [0, 'left', 'top'],
  [1, 'left', 'top'],
  [2, 'right', 'top'],
  [3, 'right', 'bottom'],
  [4, 'left', 'bottom'],
  [5, 'left', 'top'],
  [6, 'right', 'top'],
  [7, 'right', 'bottom'],
  [8, 'left', 'bottom'],
])('EXIF orientation %i (0 is none) agrees with the watermark', async (orientation, side, end) => {
  // Grey, with a black square in the corner that is stored top left.
  const surface = Skia.Surface.Make(400, 300)!;
  surface.getCanvas().clear(Skia.Color('#808080'));
  surface.getCanvas().drawRect(Skia.XYWHRect(0, 0, 60, 60), Skia.Paint());
  const jpeg = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 95);
  mockFiles.set('turned', orientation ? tagged(jpeg, orientation) : jpeg);

  const { width, height, shade, white } = decode(await painter.watermark('turned', '2027-01-06'));

  expect([width, height]).toEqual(orientation >= 5 ? [300, 400] : [400, 300]);
  expect(shade(side === 'left' ? 50 : width - 50, end === 'top' ? 50 : height - 50)).toBeLessThan(
    20,
  );
  expect(white.length).toBeGreaterThan(20);
  expect(white.filter(({ x, y }) => x > width / 2 || y < height - 30)).toEqual([]);
});

test('a signature is dark ink on white paper', async () => {
  const stroke = [100, 300, 500].map((x) => ({ x, y: 200 }));
  const picture = decode(await painter.signature(pathOf([stroke])));

  expect(picture).toMatchObject(SIGNATURE_SIZE);
  expect(picture.shade(300, 200)).toBeLessThan(40);
  expect(picture.shade(300, 100)).toBe(255);
  expect(isSigned([stroke])).toBe(true);
});

test('dots are not a signature', () => {
  expect(isSigned([])).toBe(false);
  expect(isSigned([[{ x: 10, y: 10 }], [{ x: 800, y: 400 }]])).toBe(false);
});

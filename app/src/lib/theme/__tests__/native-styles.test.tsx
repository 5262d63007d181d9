// A browser reads the classes as CSS. A phone gets what NativeWind's compiler makes of them.
import { execFileSync } from 'node:child_process';

import { act, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'react-native-css';
import { Text } from 'react-native-css/components/Text';
import { registerCSS } from 'react-native-css/jest';

import { COLORS } from '../colors';

const css = execFileSync('node', [require.resolve('../../../../testing/build-css.mjs')]).toString();

function styled(className) {
  registerCSS(css);
  render(<Text testID="sample" className={className} />);
  return screen.getByTestId('sample');
}

test.each([
  ['p-4', { padding: 16 }],
  ['min-h-12', { minHeight: 48 }],
  ['min-h-4.5', { minHeight: 18 }],
  ['-mx-4', { marginInline: -16 }],
  ['text-base', { fontSize: 16, lineHeight: 24 }],
  ['text-xs', { fontSize: 12, lineHeight: 16 }],
  ['font-semibold', { fontWeight: 600 }],
  ['rounded', { borderRadius: 4 }],
  ['rounded-xl', { borderRadius: 12 }],
  ['rounded-full', { borderRadius: 9999 }],
  ['border', { borderWidth: 1 }],
  ['border-t', { borderTopWidth: 1 }],
  ['max-w-form', { maxWidth: 640 }],
  ['flex-2', { flexGrow: 2 }],
  ['inset-0', { inset: 0 }],
])('%s has its size on a phone', (className, style) => {
  expect(styled(className).props.style).toMatchObject(style);
});

test('colours follow the scheme', () => {
  const sample = styled('bg-page text-heading');
  for (const scheme of ['light', 'dark']) {
    act(() => colorScheme.set(scheme));
    expect(sample).toHaveStyle({
      backgroundColor: COLORS[scheme].page.toLowerCase(),
      color: COLORS[scheme].heading.toLowerCase(),
    });
  }
});

import type { Size } from './watermark-layout';

export type Stroke = { x: number; y: number }[];

/** Strokes in the pad's own units, so a drawing survives the pad being resized. */
export const SIGNATURE_SIZE: Size = { width: 900, height: 450 };

// Dark ink on white in either theme: the signature is also printed.
export const SIGNATURE_STYLE = { ink: '#111827', paper: '#FFFFFF', strokeWidth: 7 };

const LEAST_INK = SIGNATURE_SIZE.width / 6;

/** A stray touch or a dot is not a signature. */
export function isSigned(strokes: Stroke[]): boolean {
  const steps = strokes.flatMap((stroke) =>
    stroke.map(({ x, y }, index) => {
      const previous = stroke[index - 1] ?? { x, y };
      return Math.hypot(x - previous.x, y - previous.y);
    }),
  );
  return steps.reduce((sum, step) => sum + step, 0) >= LEAST_INK;
}

/** SVG path data that curves through the midpoints, which hides the gaps between touch events. */
export function pathOf(strokes: Stroke[]): string {
  return strokes
    .flatMap((stroke) =>
      stroke.map(({ x, y }, index) => {
        const next = stroke[index + 1] ?? { x, y };
        const curve = `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
        return index === 0 ? `M${x} ${y}${curve}` : curve;
      }),
    )
    .join('');
}

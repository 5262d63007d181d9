import type { Tone } from '@/lib/theme/colors';

/** Spelled out, because Tailwind builds only the classes that it finds whole in the source. */
export const TONES: Record<Tone, { text: string; tint: string; solid: string }> = {
  neutral: { text: 'text-neutral', tint: 'bg-neutral-tint', solid: 'bg-neutral-solid' },
  info: { text: 'text-info', tint: 'bg-info-tint', solid: 'bg-info-solid' },
  success: { text: 'text-success', tint: 'bg-success-tint', solid: 'bg-success-solid' },
  warning: { text: 'text-warning', tint: 'bg-warning-tint', solid: 'bg-warning-solid' },
  error: { text: 'text-error', tint: 'bg-error-tint', solid: 'bg-error-solid' },
  selection: { text: 'text-selection', tint: 'bg-selection-tint', solid: 'bg-selection-solid' },
};

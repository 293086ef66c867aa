import type { ColorRole } from './colors';

/** A family per weight, since Android does not pick weights within a font loaded at run time. */
export const FONTS = {
  normal: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extrabold: 'Figtree-ExtraBold',
  mono: 'JetBrainsMono-Regular',
} as const;

export interface TypeStyle {
  size: number;
  line: number;
  font: keyof typeof FONTS;
  color: ColorRole;
  /** Capitals, spaced by this many points. */
  caps?: number;
}

export const TYPE_SCALE = {
  hero: { size: 58, line: 66, font: 'extrabold', color: 'strong' },
  price: { size: 34, line: 40, font: 'bold', color: 'strong' },
  title: { size: 28, line: 34, font: 'bold', color: 'strong' },
  banner: { size: 27, line: 33, font: 'semibold', color: 'strong' },
  heading: { size: 23, line: 29, font: 'bold', color: 'strong' },
  figure: { size: 21, line: 26, font: 'bold', color: 'strong' },
  value: { size: 17, line: 22, font: 'bold', color: 'strong' },
  label: { size: 16, line: 21, font: 'semibold', color: 'strong' },
  body: { size: 15, line: 22, font: 'normal', color: 'ink' },
  control: { size: 14, line: 18, font: 'semibold', color: 'ink' },
  mono: { size: 14, line: 21, font: 'mono', color: 'strong' },
  overline: { size: 13, line: 17, font: 'bold', color: 'quiet', caps: 1.8 },
  note: { size: 12.5, line: 17, font: 'normal', color: 'quiet' },
  unit: { size: 12, line: 16, font: 'semibold', color: 'quiet' },
  tiny: { size: 11.5, line: 15, font: 'normal', color: 'quiet' },
  caps: { size: 11, line: 15, font: 'bold', color: 'quiet', caps: 0.9 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

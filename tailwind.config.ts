import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { PALETTES } from './theme/colors';
import { COLUMN_WIDTH, GUTTER, RADII } from './theme/metrics';
import { FONTS, TYPE_SCALE, type TypeStyle } from './theme/typography';

const px = (points: number) => `${points}px`;
const color = (role: string) => `var(--${role})`;

// Components rank below utilities, so a class given by a caller wins over these.
const components = plugin(({ addComponents }) => {
  for (const [variant, type] of Object.entries<TypeStyle>(TYPE_SCALE)) {
    addComponents({
      [`.type-${variant}`]: {
        fontFamily: FONTS[type.font],
        fontSize: px(type.size),
        lineHeight: px(type.line),
        color: color(type.color),
        ...(type.caps ? { textTransform: 'uppercase', letterSpacing: px(type.caps) } : {}),
      },
    });
  }
  addComponents({
    '.surface': {
      backgroundColor: color('card'),
      borderRadius: px(RADII.card),
      padding: px(GUTTER),
    },
    '.column': { width: '100%', maxWidth: px(COLUMN_WIDTH), alignSelf: 'center' },
  });
});

export default {
  // One pattern for both folders would make Tailwind watch the whole repository.
  content: { relative: true, files: ['./app/**/*.tsx', './ui/**/*.{ts,tsx}'] },
  safelist: Object.keys(TYPE_SCALE).map((variant) => `type-${variant}`),
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    // `font-bold` and its like choose a family, not a weight.
    fontWeight: {},
    extend: {
      fontFamily: FONTS,
      colors: Object.fromEntries(Object.keys(PALETTES.light).map((role) => [role, color(role)])),
      borderRadius: Object.fromEntries(Object.entries(RADII).map(([name, r]) => [name, px(r)])),
    },
  },
  plugins: [components],
} satisfies Config;

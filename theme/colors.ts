/** Each role as [light, dark]. Text roles reach a contrast of 4.5 on page, card and well. */
const ROLES = {
  page: ['#F4EEE3', '#0A1936'],
  card: ['#FFFFFF', '#0C2547'],
  well: ['#FBF8F3', '#0A1F3D'],
  raised: ['#FFFFFF', '#1A3C66'],
  glass: ['#FCFAF6F0', '#101F3AF0'],
  floating: ['#FFFFFFF0', '#142034E6'],
  scrim: ['#00000059', '#00000099'],

  strong: ['#0C2547', '#FFFFFF'],
  ink: ['#1F3354', '#CDD7E4'],
  quiet: ['#4F6885', '#ACBACA'],
  link: ['#0E6B93', '#8FDCF5'],

  control: ['#1C93C4', '#5FA3CE'],
  outline: ['#758BA5', '#8C9CAF'],
  divider: ['#0C254717', '#FFFFFF1F'],
  line: ['#0C254712', '#FFFFFF12'],
  'action-start': ['#187DA7', '#5FA3CE'],
  'action-end': ['#0E6B93', '#8FDCF5'],
  'on-action': ['#FFFFFF', '#0A1936'],

  'info-wash': ['#E8F7FD', '#12385B'],
  'caution-wash': ['#FCF3E6', '#293545'],
  caution: ['#93620C', '#F4C87B'],
  danger: ['#C43934', '#E8817D'],

  'tab-on': ['#2A628E', '#8FDCF5'],
  'tab-off': ['#3D5372', '#FFFFFFC7'],
  'tab-capsule': ['#FFFFFFEB', '#FFFFFF29'],

  high: ['#C43934', '#E8817D'],
  low: ['#296FB0', '#6FAEE8'],
  temp: ['#985E16', '#E8A94E'],
  'temp-band': ['#D9871F', '#E8A94E'],
  precip: ['#167399', '#3FC1EF'],
  'precip-band': ['#1C93C4', '#3FC1EF'],
  dry: ['#526E8A', '#7E8EA3'],
  observed: ['#43773C', '#7BB570'],
  violet: ['#7452B8', '#B9A2F0'],
} as const;

export type ColorRole = keyof typeof ROLES;
export type Palette = Record<ColorRole, string>;
export type Scheme = 'light' | 'dark';

const paletteAt = (side: 0 | 1) =>
  Object.fromEntries(Object.entries(ROLES).map(([role, pair]) => [role, pair[side]])) as Palette;

export const PALETTES: Record<Scheme, Palette> = { light: paletteAt(0), dark: paletteAt(1) };

/** The storm banner and the app icon keep the night sky in both schemes. */
export const NIGHT = { gradient: ['#0A1936', '#0A1F3D', '#091C3D'], accent: '#3FC1EF' } as const;

/** A band is shaded in a brighter hue than its text, where the two differ. */
export const bandRole = (role: ColorRole): ColorRole =>
  role === 'temp' || role === 'precip' ? `${role}-band` : role;

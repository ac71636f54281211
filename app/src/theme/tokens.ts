import { blue, neutrals, tones } from '@hjs/domain/look/palette';
import type { TextStyle } from 'react-native';

export { blue, tones };

export const colors = {
  ...neutrals,
  brand: blue[600],
  brandDeep: blue[700],
  tint: blue[50],
  /** Darker than a caption, to keep 4.5:1 on the gray of an input. */
  placeholder: '#646B78',
  muted: '#9CA3AF',
  handle: '#D1D5DB',
  divider: '#F3F4F6',
  input: '#F3F4F6',
  danger: '#B91C1C',
  /** An amber area that carries no text. */
  highlight: '#FDE68A',
  alert: '#DC2626',
  onBrand: '#FFFFFF',
  onBrandSoft: blue[100],
  headerDisc: 'rgba(255, 255, 255, 0.2)',
  headerCircle: 'rgba(255, 255, 255, 0.12)',
  headerCircleFaint: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  header: [blue[600], blue[700], blue[800]],
  action: [blue[600], blue[700]],
} as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
  giant: 48,
} as const;

export const radii = { xs: 6, sm: 10, md: 14, lg: 18, xl: 22, xxl: 28, pill: 999 } as const;

export const sizes = {
  /** The smallest side of anything that can be tapped. */
  target: 44,
  input: 52,
  fab: 56,
  /** The app's width in a wide window. */
  column: 480,
} as const;

export const shadows = {
  card: '0 4px 16px rgba(37, 99, 168, 0.07)',
  floating: '0 6px 16px rgba(23, 53, 88, 0.28)',
} as const;

/** A row with one part at each end. The second moves below the first when they do not fit. */
export const splitRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  h1: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  h2: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  h3: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  h4: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** Text follows the system font size up to this factor. */
export const MAX_FONT_SCALE = 2;

/** A tap this soon after another, and this near to it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 350, radius: 24 };

/** The colors that the app's theme and the server's public pages have in common. */

export const blue = {
  50: '#F3F8FF',
  100: '#E2EFFF',
  200: '#C2DEFF',
  300: '#93C5FF',
  400: '#5EA6FF',
  500: '#2F7FE6',
  600: '#2563A8',
  700: '#1F4F86',
  800: '#1B3F6B',
  900: '#173558',
} as const;

export const neutrals = {
  text: '#111827',
  secondary: '#4B5563',
  caption: '#6B7280',
  border: '#E5E7EB',
  page: '#F8F9FE',
  card: '#FFFFFF',
} as const;

export const tones = {
  green: { fill: '#DCFCE7', text: '#15803D' },
  amber: { fill: '#FEF3C7', text: '#B45309' },
  red: { fill: '#FEE2E2', text: '#B91C1C' },
  blue: { fill: blue[100], text: blue[700] },
  gray: { fill: '#F3F4F6', text: '#374151' },
} as const;

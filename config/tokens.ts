export const colors = {
  transparent: 'transparent',
  black: '#000000',
  surround: '#0C0B0A',
  canvas: '#141312',
  'canvas-clear': '#14131200',
  panel: '#1D1B19',
  raised: '#272421',
  groove: '#36322D',
  veil: '#141312CC',
  scrim: '#00000099',
  edge: '#80776B',
  ink: '#EEE9E3',
  'ink-soft': '#CFC5B8',
  'ink-faint': '#A89E92',
  brass: '#DFC094',
  'brass-light': '#F6DCB2',
  'brass-ink': '#2A1E0C',
  'brass-wash': '#342F28',
  'brass-hairline': '#DFC0941F',
  'brass-glow': '#DFC09466',
  'brass-clear': '#DFC09400',
  caution: '#F2A65A',
  'caution-wash': '#372C21',
  fault: '#EE9A8C',
  'fault-wash': '#362A27',
  ok: '#8CC39B',
  'ok-wash': '#2A2F29',
  note: '#9BBDD4',
  'note-wash': '#2C2E2F',
} as const;

export const fonts = {
  headline: 'NotoSerif_400Regular',
  body: 'Inter_400Regular',
  label: 'Inter_500Medium',
  strong: 'Inter_600SemiBold',
} as const;

export const typeScale = {
  poster: { fontSize: 36, lineHeight: 42, letterSpacing: -0.3 },
  page: { fontSize: 30, lineHeight: 36, letterSpacing: -0.3 },
  section: { fontSize: 22, lineHeight: 28, letterSpacing: 0 },
  crest: { fontSize: 18, lineHeight: 24, letterSpacing: 0 },
  item: { fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  prose: { fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  detail: { fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  fine: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  kicker: { fontSize: 12, lineHeight: 16, letterSpacing: 1.5 },
} as const;

export const radii = {
  none: 0,
  thumbnail: 8,
  field: 14,
  card: 16,
  photo: 20,
  sheet: 28,
  full: 9999,
} as const;

export const durationsMs = { tick: 120, shift: 240, reveal: 600 } as const;

export const layout = {
  gutter: 20,
  columnWidth: 430,
  /** Windows wider than this show the app as a centred column. */
  columnBreakpoint: 480,
  /** Bottom padding that keeps content clear of the floating tab bar, without the inset. */
  tabBarClearance: 100,
} as const;

export const floatingShadow = '0px 12px 24px rgba(0, 0, 0, 0.4)';

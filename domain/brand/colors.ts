// Shared by the app, the booking page and the booking mail.

export const ACCENT_NAMES = ['indigo', 'harbour', 'orchid', 'slate'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export const ACCENTS: Record<
  AccentName,
  { fill: string; gradientEnd: string; onDark: string; onLight: string }
> = {
  indigo: { fill: '#4F46E5', gradientEnd: '#9333EA', onDark: '#AEB4FF', onLight: '#4338CA' },
  harbour: { fill: '#0369A1', gradientEnd: '#4F46E5', onDark: '#7DD3FC', onLight: '#075985' },
  orchid: { fill: '#A21CAF', gradientEnd: '#6D28D9', onDark: '#F0ABFC', onLight: '#86198F' },
  slate: { fill: '#475569', gradientEnd: '#1D4ED8', onDark: '#CBD5E1', onLight: '#334155' },
};

const DARK_COLORS = {
  ground: '#0E1220',
  surface: '#171C2E',
  raised: '#212842',
  border: '#303958',
  text: '#F5F6FB',
  secondary: '#C3C8DC',
  muted: '#9AA2BF',
  paid: '#86E3A8',
  paidGround: '#153A28',
  due: '#FFA8A8',
  dueGround: '#4D1F26',
  free: '#D0D4E4',
  freeGround: '#343B55',
  warning: '#FFCB7A',
  warningGround: '#443114',
  scrim: '#000000A6',
  shadow: '#00000066',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  ground: '#F6F6FA',
  surface: '#FFFFFF',
  raised: '#ECEDF6',
  border: '#DADCEA',
  text: '#171A2B',
  secondary: '#454B66',
  muted: '#5F6682',
  paid: '#116232',
  paidGround: '#D9F4E2',
  due: '#A8172B',
  dueGround: '#FDE3E5',
  free: '#454B66',
  freeGround: '#E4E6EF',
  warning: '#7A4500',
  warningGround: '#FFEFD2',
  scrim: '#171A2B80',
  shadow: '#171A2B29',
};

export function createColors(isDark: boolean, accentName: AccentName) {
  const accent = ACCENTS[accentName];
  return {
    ...(isDark ? DARK_COLORS : LIGHT_COLORS),
    accent: accent.fill,
    accentEnd: accent.gradientEnd,
    accentText: isDark ? accent.onDark : accent.onLight,
    /** A translucent ground for `accentText`. */
    accentTint: `${accent.fill}${isDark ? '4D' : '24'}`,
    /** The start of a hero panel's gradient. */
    accentGlow: `${accent.fill}${isDark ? '8C' : '47'}`,
    onAccent: '#FFFFFF',
  };
}

export type Colors = ReturnType<typeof createColors>;

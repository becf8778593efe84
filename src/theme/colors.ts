import type { Colors } from '../../domain/brand/colors';

export * from '../../domain/brand/colors';

export type ColorName = keyof Colors;

/** Pairs of text and ground. Only "accent" follows the chosen accent. */
export const TONES = {
  paid: { text: 'paid', ground: 'paidGround' },
  due: { text: 'due', ground: 'dueGround' },
  neutral: { text: 'free', ground: 'freeGround' },
  warning: { text: 'warning', ground: 'warningGround' },
  accent: { text: 'accentText', ground: 'accentTint' },
} as const satisfies Record<string, { text: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;

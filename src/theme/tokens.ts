export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { control: 12, panel: 16, card: 20, hero: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 72;
export const ADD_BUTTON_SIZE = 56;
export const MOTION_DURATION_MS = 200;

export const fonts = {
  display: 'Poppins_700Bold',
  heading: 'Montserrat_600SemiBold',
  body: 'Outfit_400Regular',
} as const;

export const textStyles = {
  figure: { fontFamily: fonts.display, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 24 },
  subheading: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.heading, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fonts.heading, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof textStyles;

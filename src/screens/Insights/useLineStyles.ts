import { useTheme } from '../../theme/ThemeProvider';

export type LineName = 'current' | 'previous';

/** The strokes of the trend's two lines, shared by the chart, its markers and its legend. */
export function useLineStyles() {
  const { colors } = useTheme();
  return {
    current: {
      stroke: colors.accentText,
      strokeWidth: 3,
      strokeLinejoin: 'round',
      strokeLinecap: 'round',
    },
    previous: { stroke: colors.muted, strokeWidth: 1.5, strokeDasharray: '4,4' },
  } as const;
}

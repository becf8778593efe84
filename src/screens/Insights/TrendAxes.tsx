import { Fragment } from 'react';
import { Line, Text } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/tokens';
import {
  getPointX,
  getPointY,
  TICK_FONT_SIZE,
  TICK_PADDING,
  type TrendDrawingProps,
} from './trendLayout';

/** Plain SVG elements, which render faster than VictoryChart with two VictoryAxis children. */
export function TrendAxes({ series, layout }: TrendDrawingProps) {
  const { colors } = useTheme();
  const { padding, width } = layout;
  const labelStyle = { fill: colors.muted, fontFamily: fonts.body, fontSize: TICK_FONT_SIZE };
  return (
    <>
      {layout.valueTicks.map((value) => {
        const y = getPointY(layout, value);
        return (
          <Fragment key={value}>
            <Line
              x1={padding.left}
              x2={width - padding.right}
              y1={y}
              y2={y}
              stroke={colors.border}
            />
            <Text
              x={padding.left - TICK_PADDING}
              y={y + TICK_FONT_SIZE / 3}
              textAnchor="end"
              {...labelStyle}
            >
              {series.formatValue(value)}
            </Text>
          </Fragment>
        );
      })}
      {layout.indexTicks.map((index) => (
        <Text
          key={index}
          x={getPointX(layout, index)}
          y={getPointY(layout, 0) + TICK_PADDING + TICK_FONT_SIZE}
          textAnchor="middle"
          {...labelStyle}
        >
          {series.labels[index]}
        </Text>
      ))}
    </>
  );
}

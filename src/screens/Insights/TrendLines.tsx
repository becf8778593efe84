import { memo } from 'react';
import Svg, { G, Line, Path, Text, type LineProps, type PathProps } from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/tokens';
import {
  CHART_HEIGHT,
  TICK_FONT_SIZE,
  TICK_PADDING,
  type TrendLayout,
  type TrendSeries,
} from './trendLayout';
import { useLineStyles } from './useLineStyles';

const AXIS_STYLE = { tickLabels: { padding: TICK_PADDING } };
const PARTIAL_SEGMENT_OPACITY = 0.3;

// Victory passes the geometry to these three components, which draw it in the app's theme.

function AxisLine({ x1, x2, y1, y2, stroke }: LineProps) {
  return <Line x1={x1} x2={x2} y1={y1} y2={y2} stroke={stroke} />;
}

interface TickLabelProps {
  x?: number;
  y?: number;
  text?: string;
  textAnchor: 'middle' | 'end';
  baselineOffset: number;
}

function TickLabel({ x, y = 0, text, textAnchor, baselineOffset }: TickLabelProps) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + baselineOffset}
      textAnchor={textAnchor}
      fill={colors.muted}
      fontFamily={fonts.body}
      fontSize={TICK_FONT_SIZE}
    >
      {text}
    </Text>
  );
}

function LinePath({ d, lineStyle }: { d?: string; lineStyle: PathProps }) {
  return <Path d={d} fill="none" {...lineStyle} />;
}

/** The segment to a partial last point is faint, so that it does not read as a fall. */
function renderLine(values: number[], lineStyle: PathProps, isLastPartial: boolean) {
  const points = values.map((y, x) => ({ x, y }));
  const segments = isLastPartial
    ? [
        { data: points.slice(-2), opacity: PARTIAL_SEGMENT_OPACITY },
        { data: points.slice(0, -1), opacity: 1 },
      ]
    : [{ data: points, opacity: 1 }];
  return segments
    .filter(({ data }) => data.length > 1)
    .map(({ data, opacity }) => (
      <VictoryLine
        key={opacity}
        data={data}
        groupComponent={<G />}
        dataComponent={<Curve pathComponent={<LinePath lineStyle={{ ...lineStyle, opacity }} />} />}
      />
    ));
}

interface Props {
  series: TrendSeries;
  layout: TrendLayout;
}

/** Drawn in a plain Svg, because Victory's own container becomes the responder of every touch. */
export const TrendLines = memo(function TrendLines({ series, layout }: Props) {
  const { colors } = useTheme();
  const lineStyles = useLineStyles();
  return (
    <Svg width={layout.width} height={CHART_HEIGHT}>
      <VictoryChart
        standalone={false}
        width={layout.width}
        height={CHART_HEIGHT}
        padding={layout.padding}
        domain={{ x: [-0.5, layout.pointCount - 0.5], y: [0, layout.maxValue] }}
      >
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          offsetX={layout.padding.left}
          tickValues={layout.valueTicks}
          tickFormat={(value: number) => series.formatValue(value)}
          axisComponent={<AxisLine stroke="none" />}
          gridComponent={<AxisLine stroke={colors.border} />}
          tickLabelComponent={<TickLabel textAnchor="end" baselineOffset={TICK_FONT_SIZE / 3} />}
          style={{ ...AXIS_STYLE, grid: { stroke: colors.border } }}
        />
        <VictoryAxis
          crossAxis={false}
          tickValues={layout.indexTicks}
          tickFormat={(index: number) => series.labels[index] ?? ''}
          axisComponent={<AxisLine stroke="none" />}
          tickLabelComponent={<TickLabel textAnchor="middle" baselineOffset={TICK_FONT_SIZE} />}
          style={AXIS_STYLE}
        />
        {renderLine(series.previous, lineStyles.previous, series.isLastPartial.previous)}
        {renderLine(series.current, lineStyles.current, series.isLastPartial.current)}
      </VictoryChart>
    </Svg>
  );
});

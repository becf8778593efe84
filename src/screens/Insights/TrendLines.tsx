import { memo } from 'react';
import Svg, { Circle, G, Path, type PathProps } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { useTheme } from '../../theme/ThemeProvider';
import { TrendAxes } from './TrendAxes';
import { CHART_HEIGHT, getPointX, getPointY, type TrendDrawingProps } from './trendLayout';
import { useLineStyles, type LineName } from './useLineStyles';

/** Victory passes `d`. */
function LinePath({ d, lineStyle }: { d?: string; lineStyle: PathProps }) {
  return <Path d={d} fill="none" {...lineStyle} />;
}

/** A partial last point is a separate ring, because a line down to it would read as a fall. */
function TrendLine({ name, series, layout }: TrendDrawingProps & { name: LineName }) {
  const { colors } = useTheme();
  const lineStyle = useLineStyles()[name];
  const points = series[name].map((y, x) => ({ x, y }));
  const partialPoint = series.isLastPartial[name] ? points.at(-1) : undefined;
  const linePoints = partialPoint ? points.slice(0, -1) : points;
  return (
    <>
      {linePoints.length > 1 && (
        <VictoryLine
          standalone={false}
          data={linePoints}
          width={layout.width}
          height={CHART_HEIGHT}
          padding={layout.padding}
          domain={{ x: [-0.5, layout.pointCount - 0.5], y: [0, layout.maxValue] }}
          groupComponent={<G />}
          dataComponent={<Curve pathComponent={<LinePath lineStyle={lineStyle} />} />}
        />
      )}
      {partialPoint && (
        <Circle
          cx={getPointX(layout, partialPoint.x)}
          cy={getPointY(layout, partialPoint.y)}
          r={4}
          fill={colors.surface}
          stroke={lineStyle.stroke}
          strokeWidth={lineStyle.strokeWidth}
        />
      )}
    </>
  );
}

/** Drawn in a plain Svg, because Victory's own container becomes the responder of every touch. */
export const TrendLines = memo(function TrendLines(props: TrendDrawingProps) {
  return (
    <Svg width={props.layout.width} height={CHART_HEIGHT}>
      <TrendAxes {...props} />
      <TrendLine name="previous" {...props} />
      <TrendLine name="current" {...props} />
    </Svg>
  );
});

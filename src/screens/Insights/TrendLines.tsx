import { memo } from 'react';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { TrendAxes } from './TrendAxes';
import { CHART_HEIGHT, type TrendDrawingProps } from './trendLayout';
import { useLineStyles, type LineName } from './useLineStyles';

const PARTIAL_SEGMENT_OPACITY = 0.3;

/** Victory passes `d`. */
function LinePath({ d, lineStyle }: { d?: string; lineStyle: PathProps }) {
  return <Path d={d} fill="none" {...lineStyle} />;
}

/** The segment to a partial last point is faint, so that it does not read as a fall. */
function splitSegments(values: number[], isLastPartial: boolean) {
  const points = values.map((y, x) => ({ x, y }));
  const segments = isLastPartial
    ? [
        { data: points.slice(-2), opacity: PARTIAL_SEGMENT_OPACITY },
        { data: points.slice(0, -1), opacity: 1 },
      ]
    : [{ data: points, opacity: 1 }];
  return segments.filter(({ data }) => data.length > 1);
}

function TrendLine({ name, series, layout }: TrendDrawingProps & { name: LineName }) {
  const lineStyle = useLineStyles()[name];
  return splitSegments(series[name], series.isLastPartial[name]).map(({ data, opacity }) => (
    <VictoryLine
      key={opacity}
      standalone={false}
      data={data}
      width={layout.width}
      height={CHART_HEIGHT}
      padding={layout.padding}
      domain={{ x: [-0.5, layout.pointCount - 0.5], y: [0, layout.maxValue] }}
      groupComponent={<G />}
      dataComponent={<Curve pathComponent={<LinePath lineStyle={{ ...lineStyle, opacity }} />} />}
    />
  ));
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

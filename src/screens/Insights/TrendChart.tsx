import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import {
  CHART_HEIGHT,
  createTrendLayout,
  getIndexAtX,
  getPointX,
  getPointY,
  type TrendDrawingProps,
  type TrendSeries,
} from './trendLayout';
import { TrendLines } from './TrendLines';
import { useLineStyles } from './useLineStyles';

/** A horizontal drag of this distance selects points. A vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

function Marker({ series, layout, index }: TrendDrawingProps & { index: number }) {
  const { colors } = useTheme();
  const lineStyles = useLineStyles();
  const x = getPointX(layout, index);
  return (
    <Svg width={layout.width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      <Line x1={x} x2={x} y1={layout.padding.top} y2={getPointY(layout, 0)} stroke={colors.muted} />
      {(['previous', 'current'] as const).map((name) => {
        const value = series[name][index];
        if (value === undefined) return null;
        return (
          <Circle
            key={name}
            cx={x}
            cy={getPointY(layout, value)}
            r={6}
            fill={lineStyles[name].stroke}
            stroke={colors.surface}
            strokeWidth={2}
          />
        );
      })}
    </Svg>
  );
}

interface Props {
  series: TrendSeries;
  width: number;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

export function TrendChart({ series, width, selectedIndex, onSelect }: Props) {
  const layout = useMemo(() => createTrendLayout(series, width), [series, width]);
  const gesture = useMemo(() => {
    const selectPoint = ({ x }: { x: number }) => onSelect(getIndexAtX(layout, x));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPoint);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectPoint);
    const hold = Gesture.LongPress().runOnJS(true).onStart(selectPoint);
    return Gesture.Simultaneous(drag, tap, hold);
  }, [layout, onSelect]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View aria-hidden collapsable={false}>
        <View style={styles.drawing}>
          <TrendLines series={series} layout={layout} />
          {selectedIndex !== null && (
            <Marker series={series} layout={layout} index={selectedIndex} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});

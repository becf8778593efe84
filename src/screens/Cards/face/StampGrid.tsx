import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { SCALLOPED_EDGE } from '../../../../domain/brand/mark';
import { useTheme } from '../../../theme/ThemeProvider';
import { fonts } from '../../../theme/tokens';
import { getStampLayout, GRID_WIDTH } from './stampLayout';

/** Adjustments can raise a balance without limit. The card's figure is exact; the drawing stops. */
const MAX_DRAWN_SLOTS = 140;
/** A smaller stamp has no room for its seal or number. */
const MIN_DETAILED_DIAMETER = 24;
/** Varied angles make the stamps look pressed by hand. */
const ROTATION_DEGREES = [-10, 7, -3, 12, -14, 4, 9];

// Both shapes are drawn in a box of 100 by 100 units.

function InkedStamp({ isDetailed, isFaded }: { isDetailed: boolean; isFaded: boolean }) {
  const { colors } = useTheme();
  const ink = isFaded ? colors.muted : colors.onAccent;
  return (
    <G stroke={ink} strokeLinecap="round" strokeLinejoin="round">
      <Circle
        cx={50}
        cy={50}
        r={50}
        stroke="none"
        fill={isFaded ? colors.freeGround : colors.accent}
      />
      {isDetailed && (
        <Path
          d={SCALLOPED_EDGE}
          transform="translate(17 17) scale(0.66)"
          strokeWidth={6}
          fill={ink}
          fillOpacity={0.16}
        />
      )}
      <Path
        d={isDetailed ? 'M39 51l8 8 15-17' : 'M29 52l15 15 28-31'}
        strokeWidth={isDetailed ? 5.5 : 11}
        fill="none"
      />
    </G>
  );
}

function EmptySlot({ number, isDetailed }: { number: number; isDetailed: boolean }) {
  const { colors } = useTheme();
  if (!isDetailed) {
    return <Circle cx={50} cy={50} r={46} fill="none" stroke={colors.muted} strokeWidth={8} />;
  }
  return (
    <>
      <Circle
        cx={50}
        cy={50}
        r={48}
        fill="none"
        stroke={colors.muted}
        strokeWidth={3}
        strokeDasharray="7 5.57"
      />
      <SvgText
        x={50}
        y={61}
        textAnchor="middle"
        fontFamily={fonts.heading}
        fontSize={31}
        fill={colors.secondary}
      >
        {number}
      </SvgText>
    </>
  );
}

interface Props {
  slotCount: number;
  /** The last `emptyCount` slots are not inked. */
  emptyCount: number;
  isFaded: boolean;
}

/** Decorative: the card states its balance in text. One SVG keeps 100 stamps cheap to draw. */
export const StampGrid = memo(function StampGrid({ slotCount, emptyCount, isFaded }: Props) {
  const { diameter, height, centers } = getStampLayout(Math.min(slotCount, MAX_DRAWN_SLOTS));
  const inkedCount = centers.length - emptyCount;
  const isDetailed = diameter >= MIN_DETAILED_DIAMETER;
  return (
    <View aria-hidden style={[styles.grid, { aspectRatio: GRID_WIDTH / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${height}`}>
        {centers.map(({ x, y }, index) => {
          const isInked = index < inkedCount;
          const degrees = isInked ? ROTATION_DEGREES[index % ROTATION_DEGREES.length] : 0;
          return (
            <G
              key={index}
              transform={`translate(${x} ${y}) rotate(${degrees}) scale(${diameter / 100}) translate(-50 -50)`}
            >
              {isInked ? (
                <InkedStamp isDetailed={isDetailed} isFaded={isFaded} />
              ) : (
                <EmptySlot number={index + 1} isDetailed={isDetailed} />
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { width: '100%', maxWidth: 400, pointerEvents: 'none' },
});

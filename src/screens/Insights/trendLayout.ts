import clamp from 'lodash/clamp';
import range from 'lodash/range';

export const CHART_HEIGHT = 168;
export const TICK_FONT_SIZE = 12;
export const TICK_PADDING = 6;

const TICK_CHARACTER_WIDTH = 7;
const MAX_VALUE_INTERVALS = 4;

export interface TrendLayout {
  width: number;
  padding: { top: number; right: number; bottom: number; left: number };
  /** Each point sits in the middle of a column, so that a single point is centred. */
  columnWidth: number;
  pointCount: number;
  maxValue: number;
  valueTicks: number[];
  indexTicks: number[];
}

export interface TrendSeries {
  current: number[];
  previous: number[];
  isLastPartial: { current: boolean; previous: boolean };
  /** The axis label of each point of `current`. */
  labels: string[];
  /** The smallest distance between value ticks. */
  minStep: number;
  formatValue: (value: number) => string;
}

export interface TrendDrawingProps {
  series: TrendSeries;
  layout: TrendLayout;
}

function estimateLabelWidth(label: string): number {
  return label.length * TICK_CHARACTER_WIDTH + TICK_PADDING;
}

/** Returns 1, 2 or 5 times a power of ten. */
function getTickStep(largestValue: number, minStep: number): number {
  const exactStep = Math.max(minStep, largestValue / MAX_VALUE_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= exactStep) ?? 10);
}

export function createTrendLayout(series: TrendSeries, width: number): TrendLayout {
  const { current, previous, labels, minStep, formatValue } = series;
  const pointCount = Math.max(current.length, previous.length);
  const largestValue = Math.max(...current, ...previous);
  const step = getTickStep(largestValue, minStep);
  const maxValue = Math.max(1, Math.ceil(largestValue / step)) * step;
  const labelWidth = Math.max(...labels.map(estimateLabelWidth));
  const left = estimateLabelWidth(formatValue(maxValue)) + TICK_PADDING;
  const padding = { top: 8, right: 8, bottom: 24, left };
  const columnWidth = (width - padding.left - padding.right) / pointCount;
  const indexTicks = range(0, labels.length, Math.ceil(labelWidth / columnWidth)).filter(
    (index) => getPointX({ padding, columnWidth }, index) + labelWidth / 2 <= width,
  );
  return {
    width,
    padding,
    columnWidth,
    pointCount,
    maxValue,
    valueTicks: range(0, maxValue + step, step),
    indexTicks,
  };
}

export function getPointX(
  { padding, columnWidth }: Pick<TrendLayout, 'padding' | 'columnWidth'>,
  index: number,
): number {
  return padding.left + (index + 0.5) * columnWidth;
}

export function getPointY({ padding, maxValue }: TrendLayout, value: number): number {
  const plotHeight = CHART_HEIGHT - padding.top - padding.bottom;
  return padding.top + plotHeight * (1 - value / maxValue);
}

export function getIndexAtX({ padding, columnWidth, pointCount }: TrendLayout, x: number): number {
  return clamp(Math.floor((x - padding.left) / columnWidth), 0, pointCount - 1);
}

import range from 'lodash/range';

/** The width of the drawing in SVG units. It scales to the width of the card. */
export const GRID_WIDTH = 320;

const MAX_DIAMETER = 48;
const GAP_RATIO = 0.2;

export interface StampLayout {
  diameter: number;
  height: number;
  centers: { x: number; y: number }[];
}

/** Prefers a column count that fills the last row, and keeps the card at most seven rows high. */
function getColumnCount(slotCount: number): number {
  const findDivisor = (...candidates: number[]) =>
    candidates.find((candidate) => slotCount % candidate === 0);
  if (slotCount <= 5) return 5;
  if (slotCount <= 15) return findDivisor(5, 6, 4, 7) ?? 5;
  if (slotCount <= 21) return findDivisor(6, 8) ?? 7;
  if (slotCount <= 27) return findDivisor(8) ?? 9;
  if (slotCount <= 60) return 10;
  return slotCount <= 90 ? 15 : 20;
}

/** Spreads `slotCount` circles over the full width, in rows from the top left. */
export function getStampLayout(slotCount: number): StampLayout {
  const columnCount = getColumnCount(slotCount);
  const rowCount = Math.ceil(slotCount / columnCount);
  const diameter = Math.min(
    MAX_DIAMETER,
    GRID_WIDTH / (columnCount + (columnCount - 1) * GAP_RATIO),
  );
  const columnStep = (GRID_WIDTH - diameter) / (columnCount - 1);
  const rowStep = diameter * (1 + GAP_RATIO);
  // Fewer stamps than columns are centred.
  const indent = (Math.max(0, columnCount - slotCount) * columnStep) / 2;
  return {
    diameter,
    height: diameter + (rowCount - 1) * rowStep,
    centers: range(slotCount).map((index) => ({
      x: indent + diameter / 2 + (index % columnCount) * columnStep,
      y: diameter / 2 + Math.floor(index / columnCount) * rowStep,
    })),
  };
}

export const SCALLOPED_EDGE =
  'M88.6 60.4A12 12 0 0 1 78.3 78.3A12 12 0 0 1 60.4 88.6A12 12 0 0 1 39.6 88.6A12 12 0 0 1 21.7 78.3A12 12 0 0 1 11.4 60.4A12 12 0 0 1 11.4 39.6A12 12 0 0 1 21.7 21.7A12 12 0 0 1 39.6 11.4A12 12 0 0 1 60.4 11.4A12 12 0 0 1 78.3 21.7A12 12 0 0 1 88.6 39.6A12 12 0 0 1 88.6 60.4Z';

/** Returns the Stamproll mark, an ink stamp with a tick, as SVG. All app icons are made from it. */
export function createMarkSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <g fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round" transform="rotate(-8 50 50)">
      <path d="${SCALLOPED_EDGE}" stroke-width="5" />
      <circle cx="50" cy="50" r="30" stroke-width="2.5" stroke-dasharray="0.1 6.18" />
      <path d="M36 51l10 10 19-21" stroke-width="8" />
    </g>
  </svg>`;
}

import { palettes } from './colors'

const { info, primary, onSolid } = palettes.light

/** Two speech bubbles, one answering the other, as filled paths in a 100 × 100 box. */
export const logoPaths = [
  { fill: info.solid, d: 'M26 10h20a22 22 0 0 1 0 44H26L9 63c-3 1.5-5-.5-5-3V32a22 22 0 0 1 22-22z' },
  { fill: primary.solid, d: 'M54 37h20a22 22 0 0 1 22 22v28c0 2.5-2 4.5-5 3l-17-9H54a22 22 0 0 1 0-44z' },
  ...[
    [20, 28],
    [33, 28],
    [46, 28],
  ].map(([x, y]) => ({ fill: onSolid, d: `M${x} ${y}a4 4 0 1 0 0-8a4 4 0 0 0 0 8z` })),
  { fill: onSolid, d: 'M50 56a3 3 0 0 1 5-3a11 11 0 0 0 18 0a3 3 0 0 1 5 3a16.5 16.5 0 0 1-28 0z' },
]

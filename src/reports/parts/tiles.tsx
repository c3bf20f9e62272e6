/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';

export interface Tile {
  label: string;
  value: ComponentChildren;
  /** A quarter of the page's width by default; `fit` follows the content. */
  width?: 'half' | 'full' | 'fit';
}

/** Labelled values that fill the page's width, row by row. */
export function Tiles({ tiles }: { tiles: readonly Tile[] }): VNode {
  return (
    <div className="tiles">
      {tiles.map(({ label, value, width }) => (
        <div key={label} className={`tile ${width ?? ''}`}>
          <div className="caption">{label}</div>
          {value ?? '–'}
        </div>
      ))}
    </div>
  );
}

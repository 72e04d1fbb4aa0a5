/** A rectangle of a frame's stored pixels. */
export interface Tile {
  x: number;
  y: number;
  width: number;
  height: number;
}

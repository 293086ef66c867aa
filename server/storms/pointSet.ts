import type { Offset } from '../../core/radar/beam';
import { kmBetween } from './offsets';

const SQUARE_KM = 5;
const squareOf = (km: number) => Math.floor(km / SQUARE_KM);
const keyOf = (east: number, north: number) => east * 1000 + north;

/** Points filed by square, so that a sweep full of peaks does not cost their number squared. */
export class PointSet {
  private readonly squares = new Map<number, Offset[]>();

  add(point: Offset): void {
    const key = keyOf(squareOf(point.eastKm), squareOf(point.northKm));
    if (!this.squares.get(key)?.push(point)) this.squares.set(key, [point]);
  }

  hasWithin(km: number, point: Offset): boolean {
    const { eastKm, northKm } = point;
    for (let east = squareOf(eastKm - km); east <= squareOf(eastKm + km); east++) {
      for (let north = squareOf(northKm - km); north <= squareOf(northKm + km); north++) {
        const others = this.squares.get(keyOf(east, north));
        if (others?.some((other) => kmBetween(other, point) < km)) return true;
      }
    }
    return false;
  }
}

import type { View } from 'react-native';
import { orbited, pivoted } from '../cameraMoves';
import type { MapController } from '../mapController';

const RIGHT_BUTTON = 2;

/** The wheel zooms, and a drag with the right button turns and tilts. Returns how to stop. */
export function watchMouse(surface: View, map: MapController): () => void {
  const element = surface as unknown as HTMLElement;
  const stop = new AbortController();
  const options = { signal: stop.signal, passive: false };
  const zoom = (event: WheelEvent) => {
    event.preventDefault();
    const at = { x: event.offsetX, y: event.offsetY };
    map.moveTo(pivoted(map.view, at, 2 ** (-event.deltaY / 400)));
  };
  const orbit = ({ buttons, movementX, movementY }: PointerEvent) => {
    if (buttons === RIGHT_BUTTON) map.moveTo(orbited(map.view, movementX, movementY));
  };
  element.addEventListener('wheel', zoom, options);
  element.addEventListener('pointermove', orbit, options);
  element.addEventListener('contextmenu', (event) => event.preventDefault(), options);
  return () => stop.abort();
}

import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../state/theme';
import { Renderer } from './render/renderer';
import { useMap, useMapActive, useMapState } from './useMap';

export function MapSurface() {
  const map = useMap();
  const isActive = useMapActive();
  const { scheme } = useTheme();
  const [gl, setGl] = useState<{ context: ExpoWebGLRenderingContext } | null>(null);
  const renderer = useMemo(() => gl && new Renderer(gl.context, map.stage), [gl, map]);
  // A phone's GL context keeps the size that it was made with.
  const sizeKey = useMapState(
    ({ view }) => Platform.OS !== 'web' && `${view.width}x${view.height}`,
  );

  useEffect(() => {
    map.stage.paint(scheme);
    map.frames.report('ground');
  }, [map, scheme]);

  useEffect(() => {
    map.frames.drawWith(isActive ? renderer : null);
    return () => map.frames.drawWith(null);
  }, [map, renderer, isActive]);

  useEffect(() => () => renderer?.dispose(), [renderer]);

  return (
    <GLView
      key={String(sizeKey)}
      style={StyleSheet.absoluteFill}
      msaaSamples={0}
      onContextCreate={(context) => setGl({ context })}
    />
  );
}

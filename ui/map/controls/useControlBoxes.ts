import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useFrameInsets } from '../../frameInsets';
import { useMap, useMapState } from '../useMap';

/** From the bars and the screen's sides to the controls. */
export const MARGINS = { head: 14, foot: 8 };
const NONE = { width: 0, height: 0 };

/** Tells the map where its controls stand, so that no town's name shows half under one. */
export function useControlBoxes() {
  const { store } = useMap();
  const { top, bottom } = useFrameInsets();
  const { width, height } = useMapState(({ view }) => ({ width: view.width, height: view.height }));
  const [{ legend, buttons, foot }, setSizes] = useState({
    legend: NONE,
    buttons: NONE,
    foot: NONE,
  });

  useEffect(() => {
    const { head } = MARGINS;
    const footTop = height - bottom - MARGINS.foot - foot.height;
    store.setState({
      controls: [
        { left: 0, right: width, top: 0, bottom: top },
        { left: 0, right: head + legend.width, top, bottom: top + head + legend.height },
        {
          left: width - head - buttons.width,
          right: width,
          top,
          bottom: top + head + buttons.height,
        },
        {
          left: (width - foot.width) / 2,
          right: (width + foot.width) / 2,
          top: footTop,
          bottom: height,
        },
      ],
    });
  }, [store, top, bottom, width, height, legend, buttons, foot]);

  return (part: 'legend' | 'buttons' | 'foot') =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setSizes((sizes) => ({ ...sizes, [part]: layout }));
}

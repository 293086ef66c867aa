import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../Button';
import { useFrameInsets } from '../../frameInsets';
import { Slot } from '../slots';
import { LayerMenu, type LayerChoice } from './LayerMenu';
import { ScaleBar } from './ScaleBar';
import { TapBubble } from './TapBubble';
import { MARGINS, useControlBoxes } from './useControlBoxes';
import { ViewButton } from './ViewButton';

/** All that floats over a full-screen map, with the slots that its layers fill. */
export function MapControls({ onRecenter, ...choice }: LayerChoice & { onRecenter(): void }) {
  const { top, bottom } = useFrameInsets();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const measure = useControlBoxes();
  return (
    <>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3.5 flex-row items-start gap-2"
        style={{ top: top + MARGINS.head }}
      >
        <View pointerEvents="none" className="min-w-11 gap-2" onLayout={measure('legend')}>
          <Slot name="legend" />
        </View>
        <View pointerEvents="box-none" className="flex-1 items-center gap-2">
          <Slot name="notice" />
        </View>
        <View className="gap-2" onLayout={measure('buttons')}>
          <IconButton
            kind="floating"
            icon="layers"
            label="Layers"
            filled={isMenuOpen}
            onPress={() => setMenuOpen(true)}
          />
          <ViewButton />
          <IconButton
            kind="floating"
            icon="locate"
            label="Back to your place"
            onPress={onRecenter}
          />
        </View>
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 items-center px-4"
        style={{ bottom: bottom + MARGINS.foot }}
      >
        <View pointerEvents="box-none" className="w-full max-w-md" onLayout={measure('foot')}>
          <View pointerEvents="none" className="flex-row flex-wrap items-end justify-between gap-1">
            <ScaleBar />
            <Slot name="key" />
          </View>
          <Slot name="panel" limit={1} />
        </View>
      </View>
      <TapBubble />
      {isMenuOpen && <LayerMenu {...choice} onClose={() => setMenuOpen(false)} />}
    </>
  );
}

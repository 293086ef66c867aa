import { Fragment } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { haptics } from '../../../state/haptics';
import { SHADOWS } from '../../../theme/metrics';
import { Divider } from '../../Card';
import { useFrameInsets } from '../../frameInsets';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { MAP_LAYERS, toggleLayer } from '../layers';

export interface LayerChoice {
  layers: string[];
  onLayers(layers: string[]): void;
}

export function LayerMenu({ layers, onLayers, onClose }: LayerChoice & { onClose(): void }) {
  const { top, bottom } = useFrameInsets();
  return (
    <View
      className="absolute inset-0 items-end pr-[66px]"
      style={{ paddingTop: top + 14, paddingBottom: bottom + 14 }}
    >
      <Pressable
        role="button"
        aria-label="Close layers"
        onPress={onClose}
        className="absolute inset-0"
      />
      <View className="w-[226px] shrink rounded-map bg-card" style={SHADOWS.floating}>
        <ScrollView contentContainerStyle={{ paddingVertical: 6 }}>
          {MAP_LAYERS.map(({ id, label, hint, icon, group }, i) => {
            const isOn = layers.includes(id);
            return (
              <Fragment key={id}>
                {i > 0 && group !== MAP_LAYERS[i - 1]?.group && <Divider className="my-1" />}
                <Pressable
                  role="checkbox"
                  aria-label={label}
                  aria-checked={isOn}
                  onPress={() => {
                    haptics.tick();
                    onLayers(toggleLayer(layers, id));
                  }}
                  className="min-h-12 flex-row items-center gap-3 px-3.5 py-1.5 active:bg-line"
                >
                  <Icon name={icon} tone={isOn ? 'link' : 'quiet'} filled={isOn} />
                  <View className="flex-1">
                    <Text variant="control" tone={isOn ? 'link' : 'strong'}>
                      {label}
                    </Text>
                    <Text variant="tiny">{hint}</Text>
                  </View>
                  {isOn && <Icon name="checkmark" size={18} tone="link" />}
                </Pressable>
              </Fragment>
            );
          })}
        </ScrollView>
      </View>
    </View>
  );
}

import { usePreferences, useUpdatePreferences } from '../../state/preferences';
import { Group, TickRow } from '../Group';
import { MAP_LAYERS, toggleLayer } from '../map/layers';
import { Page } from '../Page';

export function DefaultLayersScreen() {
  const { defaultLayers } = usePreferences();
  const update = useUpdatePreferences();
  return (
    <Page title="Default map layers">
      <Group note="The map opens with these. It shows one colour scale at a time; wind and lightning can lie on top of any.">
        {MAP_LAYERS.map(({ id, icon, label, hint }) => (
          <TickRow
            key={id}
            role="checkbox"
            icon={icon}
            label={label}
            hint={hint}
            checked={defaultLayers.includes(id)}
            onPress={() => update({ defaultLayers: toggleLayer(defaultLayers, id) })}
          />
        ))}
      </Group>
    </Page>
  );
}

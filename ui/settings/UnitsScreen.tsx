import { UNITS } from '../../core/units';
import { useFormat, usePreferences, useUpdatePreferences } from '../../state/preferences';
import { Button } from '../Button';
import { Group } from '../Group';
import { Page } from '../Page';
import { SegmentsRow } from './SegmentsRow';

const QUANTITIES = [
  { quantity: 'temperature', label: 'Temperature', icon: 'thermometer' },
  { quantity: 'wind', label: 'Wind', icon: 'wind' },
  { quantity: 'rain', label: 'Rain', icon: 'rainy' },
  { quantity: 'snow', label: 'Snow', icon: 'snow' },
  { quantity: 'hail', label: 'Hail', icon: 'hail' },
  { quantity: 'distance', label: 'Distance', icon: 'map' },
  { quantity: 'height', label: 'Height', icon: 'arrow-up' },
] as const;

export function UnitsScreen() {
  const { units: system, unitOverrides } = usePreferences();
  const update = useUpdatePreferences();
  const { choice } = useFormat().units;
  return (
    <Page title="Mix units">
      <Group note="Choose a unit for each quantity, such as knots with °C.">
        {QUANTITIES.map(({ quantity, ...row }) => (
          <SegmentsRow
            key={quantity}
            {...row}
            options={Object.entries(UNITS[quantity]).map(([value, { label }]) => ({
              value,
              label,
            }))}
            value={choice[quantity]}
            onChange={(unit) => update({ unitOverrides: { ...unitOverrides, [quantity]: unit } })}
          />
        ))}
      </Group>
      {Object.keys(unitOverrides).length > 0 && (
        <Button
          kind="link"
          label={`Use ${system} throughout`}
          onPress={() => update({ unitOverrides: {} })}
        />
      )}
    </Page>
  );
}

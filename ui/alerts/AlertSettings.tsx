import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import {
  MINUTES_A_DAY,
  readQuietHours,
  writeQuietHours,
  type QuietHours,
} from '../../core/alerts/quietHours';
import { RADIUS_KM } from '../../core/alerts/rules';
import { MINUTE } from '../../core/clock';
import { modulo } from '../../core/numbers';
import { useAccount } from '../../state/account/account';
import type { SettingsEditor } from '../../state/alerts/settings';
import { useFormat } from '../../state/preferences';
import { IconButton } from '../Button';
import { Group, Row, SwitchRow } from '../Group';
import { useStacked } from '../room';
import { Slider } from '../Slider';
import { Text } from '../Text';

const USUAL_QUIET_HOURS = '22:00-07:00';
const STEP_MIN = 30;

function RadiusRow({ settings, change }: SettingsEditor) {
  const { units } = useFormat();
  const [draggedKm, setDraggedKm] = useState<number | null>(null);
  const text = units.text('distance', draggedKm ?? settings.radiusKm);
  return (
    <View>
      <Row icon="locate" label="Radius" value={text} />
      <View className="-mt-3 px-4 pb-1">
        <Slider
          label="Alert radius"
          valueText={text}
          value={draggedKm ?? settings.radiusKm}
          min={RADIUS_KM.min}
          max={RADIUS_KM.max}
          onChange={setDraggedKm}
          onCommit={(km) => change({ radiusKm: Math.round(km) }, () => setDraggedKm(null))}
        />
      </View>
    </View>
  );
}

interface QuietEdgeProps extends Pick<SettingsEditor, 'change'> {
  label: string;
  hours: QuietHours;
  edge: keyof QuietHours;
}

function QuietEdgeRow({ label, hours, edge, change }: QuietEdgeProps) {
  const { times } = useFormat();
  const stacked = useStacked();
  function shift(minutes: number) {
    const moved = { ...hours, [edge]: modulo(hours[edge] + minutes, MINUTES_A_DAY) };
    if (moved.start !== moved.end) change({ quietHours: writeQuietHours(moved) });
  }
  return (
    <View className={`py-2.5 pl-12 pr-4 ${stacked ? '' : 'flex-row items-center justify-between'}`}>
      <Text variant="label">{label}</Text>
      <View className="flex-row items-center justify-between gap-1.5">
        <IconButton
          icon="remove"
          label={`${edge} quiet hours earlier`}
          onPress={() => shift(-STEP_MIN)}
        />
        <Text
          variant="value"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          className="min-w-[76px] text-center"
        >
          {times.clock({ instant: hours[edge] * MINUTE, offsetMin: 0 })}
        </Text>
        <IconButton
          icon="add"
          label={`${edge} quiet hours later`}
          onPress={() => shift(STEP_MIN)}
        />
      </View>
    </View>
  );
}

export function AlertSettings({ settings, change }: SettingsEditor) {
  const user = useAccount().data?.user;
  const hours = readQuietHours(settings.quietHours);
  return (
    <Group title="Alert settings">
      <RadiusRow settings={settings} change={change} />
      <SwitchRow
        icon="hail"
        label="Hail"
        value={settings.hail}
        onChange={(hail) => change({ hail })}
      />
      <SwitchRow
        icon="rotation"
        label="Rotation"
        hint="Storms that could make a tornado"
        value={settings.rotation}
        onChange={(rotation) => change({ rotation })}
      />
      <SwitchRow
        icon="moon"
        label="Quiet hours"
        hint="High severity still notifies"
        value={hours !== null}
        onChange={(on) => change({ quietHours: on ? USUAL_QUIET_HOURS : null })}
      />
      {hours && <QuietEdgeRow label="From" hours={hours} edge="start" change={change} />}
      {hours && <QuietEdgeRow label="Until" hours={hours} edge="end" change={change} />}
      {user?.emailConfirmed ? (
        <SwitchRow
          icon="mail"
          label="E-mail me too"
          hint={user.email}
          value={settings.email}
          onChange={(email) => change({ email })}
        />
      ) : (
        <Row
          icon="mail"
          label="E-mail me too"
          hint="Confirm your address first"
          onPress={() => router.push('/confirm-email')}
        />
      )}
    </Group>
  );
}

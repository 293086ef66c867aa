import Constants from 'expo-constants';
import { usePlaces } from '../../state/places';
import { useFormat, usePreferences, useUpdatePreferences } from '../../state/preferences';
import { Group, Row } from '../Group';
import { opens } from '../navigation';
import { Page } from '../Page';
import { LanguageModelRow } from '../translate/LanguageModelRow';
import { SegmentsRow } from './SegmentsRow';

const SYSTEMS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;
const CLOCKS = [
  { value: '12h', label: '12-hour' },
  { value: '24h', label: '24-hour' },
] as const;
const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const preferences = usePreferences();
  const update = useUpdatePreferences();
  const { label: unitLabel } = useFormat().units;
  const placeCount = usePlaces().data?.length;
  return (
    <Page title="Settings">
      <Group>
        <Row icon="person-circle" label="Account" {...opens('/account')} />
      </Group>
      <Group title="Display">
        <SegmentsRow
          icon="thermometer"
          label="Units"
          options={SYSTEMS}
          value={preferences.units}
          onChange={(units) => units !== preferences.units && update({ units, unitOverrides: {} })}
        />
        <Row
          icon="options"
          label="Mix units"
          value={[unitLabel('temperature'), unitLabel('wind'), unitLabel('rain')].join(' · ')}
          {...opens('/units')}
        />
        <SegmentsRow
          icon="time"
          label="Clock"
          options={CLOCKS}
          value={preferences.clock}
          onChange={(clock) => update({ clock })}
        />
        <SegmentsRow
          icon="contrast"
          label="Theme"
          options={THEMES}
          value={preferences.theme}
          onChange={(theme) => update({ theme })}
        />
      </Group>
      <Group title="Your weather" note="These settings follow your account to every device.">
        <Row
          icon="location"
          label="Saved places"
          value={placeCount?.toString()}
          {...opens('/places')}
        />
        <Row icon="albums" label="Home cards" {...opens('/card-order')} />
        <Row icon="layers" label="Default map layers" {...opens('/map-layers')} />
      </Group>
      <Group title="On this device">
        <LanguageModelRow />
      </Group>
      <Group title="About" note={`Skyweft ${Constants.expoConfig?.version ?? ''}`}>
        <Row icon="lock-closed" label="Privacy" {...opens('/privacy')} />
        <Row icon="library" label="Data credits" {...opens('/credits')} />
      </Group>
    </Page>
  );
}

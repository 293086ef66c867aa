import type { Preferences } from './api/preferences';

/** What a device tells of its owner's habits. Browsers leave some of it out. */
export interface DeviceRegion {
  regionCode: string | null;
  temperatureUnit?: 'celsius' | 'fahrenheit' | null;
  uses24hourClock?: boolean | null;
}

const IMPERIAL_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'BS', 'BZ', 'KY', 'LR', 'PW'];
const TWELVE_HOUR_REGIONS = [...IMPERIAL_REGIONS, 'CA', 'AU', 'NZ', 'IN', 'PH'];

/** The units and clock that a new account starts with. */
export function regionalPreferences(
  device: DeviceRegion,
): Pick<Preferences, 'units' | 'unitOverrides' | 'clock'> {
  const region = device.regionCode ?? '';
  const imperial = IMPERIAL_REGIONS.includes(region);
  const temperature = device.temperatureUnit;
  const unusualTemperature = temperature && (temperature === 'fahrenheit') !== imperial;
  return {
    units: imperial ? 'imperial' : 'metric',
    unitOverrides: {
      ...(region === 'GB' && { wind: 'mph', distance: 'mi' }),
      ...(unusualTemperature && { temperature }),
    },
    clock: (device.uses24hourClock ?? !TWELVE_HOUR_REGIONS.includes(region)) ? '24h' : '12h',
  };
}

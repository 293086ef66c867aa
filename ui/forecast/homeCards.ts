import type { ComponentType } from 'react';
import type { IconName } from '../Icon';
import { OUTDOOR_CARDS } from '../outdoors/homeCards';
import { PinnedPresetCard } from '../presets/PinnedPresetCard';
import { RadarCard } from '../radar/RadarCard';
import { DailyCard } from './DailyCard';
import { forecastCard } from './forecastCard';
import { HourlyCard } from './HourlyCard';
import { NowCard } from './NowCard';

export interface HomeCard {
  /** Stored in users' preferences, so it never changes. */
  id: string;
  label: string;
  icon: IconName;
  Card: ComponentType;
}

/** In the order that a new user sees. */
export const HOME_CARDS: readonly HomeCard[] = [
  { id: 'now', label: 'Now', icon: 'partly-sunny', Card: forecastCard(NowCard) },
  { id: 'preset', label: 'Pinned preset', icon: 'pin', Card: PinnedPresetCard },
  { id: 'hourly', label: 'Next 48 hours', icon: 'time', Card: forecastCard(HourlyCard) },
  { id: 'radar', label: 'Radar', icon: 'radio', Card: RadarCard },
  { id: 'daily', label: 'Next 10 days', icon: 'calendar', Card: forecastCard(DailyCard) },
  ...OUTDOOR_CARDS,
];

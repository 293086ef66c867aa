import { useMemo, useState } from 'react';
import type { MapHour, MapRun } from '../../core/api/maps';
import { MINUTE } from '../../core/clock';
import type { MapField } from '../../core/models/fields';
import { useNow } from '../../state/useNow';

const HOURS_AHEAD = 3;

function nearestTo(hours: MapHour[], time: number): number {
  const gaps = hours.map(({ validTime }) => Math.abs(Date.parse(validTime) - time));
  return gaps.indexOf(Math.min(...gaps));
}

/** The hours of a run that have a field. The choice is a time, so it outlasts a change of run. */
export function useForecastHours(run: MapRun | undefined, field: MapField, followsNow: boolean) {
  const now = useNow(MINUTE);
  const [chosenTime, setChosenTime] = useState<number | null>(null);
  const [wantsToPlay, setPlaying] = useState(false);
  const hours = useMemo(
    () => run?.hours.filter(({ fields }) => fields.includes(field)) ?? [],
    [run, field],
  );
  const nowIndex = nearestTo(hours, now);
  const index = followsNow || chosenTime === null ? nowIndex : nearestTo(hours, chosenTime);
  const isPlaying = wantsToPlay && !followsNow;
  const ahead = useMemo(
    () => (isPlaying ? hours.slice(index + 1, index + 1 + HOURS_AHEAD) : []),
    [hours, index, isPlaying],
  );
  const goTo = (to: number) => {
    const hour = hours[to % hours.length];
    if (hour) setChosenTime(Date.parse(hour.validTime));
  };
  return { now, hours, index, nowIndex, ahead, isPlaying, setPlaying, goTo };
}

export type ForecastHours = ReturnType<typeof useForecastHours>;

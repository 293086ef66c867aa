import { View } from 'react-native';
import type { Astronomy } from '../../../core/api/outdoors/astronomy';
import { HOUR } from '../../../core/clock';
import type { Times } from '../../../core/localTime';
import {
  auroraTonight,
  type AuroraOutlook,
  type AuroraVerdict,
} from '../../../core/outdoors/aurora';
import { formatNumber } from '../../../core/units';
import { useForecast } from '../../../state/forecast/useForecast';
import { useFormat } from '../../../state/preferences';
import { useNow } from '../../../state/useNow';
import { Card, CardTitle, Divider } from '../../Card';
import { Text } from '../../Text';
import { Figures } from '../Figures';

const TITLES: Record<AuroraVerdict, string> = {
  likely: 'Good chance tonight',
  possible: 'Possible tonight',
  clouded: 'Hidden by cloud tonight',
  unlikely: 'Not expected tonight',
  bright: 'Too light tonight',
  unknown: 'No forecast for tonight',
};

export const mayShow = ({ verdict }: AuroraOutlook): boolean =>
  verdict === 'likely' || verdict === 'possible';

function explain({ verdict, direction, kpNeeded, best }: AuroraOutlook, times: Times): string {
  const advice = `Try around ${times.hour(best?.time)}, away from town lights${best?.cloud == null ? ', if the sky is clear' : ''}.`;
  return {
    likely: `The aurora may reach overhead. ${advice}`,
    possible: `Look low in the ${direction}. ${advice}`,
    clouded: 'Activity is high enough, but our forecast has the sky mostly covered at those hours.',
    unlikely:
      kpNeeded > 9
        ? 'Only the very greatest storms bring the aurora this far.'
        : `The aurora should stay too far ${direction} to see.`,
    bright: 'The sky does not get dark enough here at this time of year.',
    unknown: 'There is no current Kp forecast to judge by.',
  }[verdict];
}

export function useAurora(astronomy: Astronomy): AuroraOutlook {
  const hours = useForecast().outlook?.hours;
  const cloudAt = (at: number) =>
    hours?.find(({ instant }) => at >= instant && at < instant + HOUR)?.cloud?.value ?? null;
  return auroraTonight(astronomy, useNow(), cloudAt);
}

export function AuroraCard({ astronomy }: { astronomy: Astronomy }) {
  const { times, units } = useFormat();
  const outlook = useAurora(astronomy);
  const { verdict, dark, best, kpNeeded } = outlook;
  if (verdict === 'unknown' && !astronomy.kp.data) return null;
  return (
    <Card testID="aurora" className="gap-3.5">
      <CardTitle title="Aurora" icon="sparkles" />
      <View className="gap-0.5">
        <Text variant="figure" tone={mayShow(outlook) ? 'observed' : 'strong'}>
          {TITLES[verdict]}
        </Text>
        <Text>{explain(outlook, times)}</Text>
      </View>
      {dark && best && (
        <>
          <Divider />
          <Figures
            figures={[
              {
                label: 'Kp forecast',
                value: formatNumber(best.kp, 1),
                note: `at ${times.hour(best.time)}`,
              },
              {
                label: 'Kp needed',
                value: kpNeeded > 9 ? '9+' : formatNumber(kpNeeded, 1),
                note: 'to see it here',
              },
              {
                label: 'Cloud',
                value: units.text('percent', best.cloud),
                note: `at ${times.hour(best.time)}`,
              },
            ]}
          />
          <Text variant="note">
            Dark enough from about {times.hour(dark.from)} to {times.hour(dark.to)}. Your magnetic
            latitude is {Math.round(Math.abs(astronomy.magneticLatitude))}°.
          </Text>
        </>
      )}
    </Card>
  );
}

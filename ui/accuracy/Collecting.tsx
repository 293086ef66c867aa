import { View } from 'react-native';
import { collecting } from '../../core/accuracy/sentences';
import { DAYS_NEEDED } from '../../core/api/accuracy';
import { Card } from '../Card';
import { EmptyState } from '../States';

export function Collecting({ days }: { days: number }) {
  return (
    <Card>
      <EmptyState
        bare
        icon="hourglass"
        title={collecting(days)}
        message={`Scores appear once ${DAYS_NEEDED} full days of forecasts have been checked against the weather that came.`}
      />
      <View aria-hidden className="-mt-3 mb-5 flex-row justify-center gap-1.5">
        {Array.from({ length: DAYS_NEEDED }, (_, day) => (
          <View
            key={day}
            className={`h-2 w-14 rounded-full ${day < days ? 'bg-control' : 'bg-divider'}`}
          />
        ))}
      </View>
    </Card>
  );
}

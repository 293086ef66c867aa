import { HOURS_NEEDED, type Accuracy } from '../../core/api/accuracy';
import { useFormat } from '../../state/preferences';
import { Card, CardTitle } from '../Card';
import { Text } from '../Text';

export function MethodCard({ hasOfficial, scoredAt }: Pick<Accuracy, 'hasOfficial' | 'scoredAt'>) {
  const { times } = useFormat();
  return (
    <Card className="gap-2.5">
      <CardTitle title="How we keep score" icon="clipboard" />
      <Text>
        {hasOfficial
          ? 'Twice a day we freeze our forecast and the official one. Both are checked at the same station, for the same hours and the same time ahead.'
          : 'Twice a day we freeze our forecast and each raw model’s, and later check them against the station’s reports.'}
      </Text>
      <Text>
        A day counts with {HOURS_NEEDED} or more observed hours. Hours with a gap or a faulty report
        are left out for every side.
      </Text>
      {scoredAt && <Text variant="note">Scored {times.dateClock(scoredAt)}</Text>}
    </Card>
  );
}

import { collecting, scopeSentence, verdictSentence } from '../../core/accuracy/sentences';
import type { AccuracyStat } from '../../core/api/accuracy';
import { FIELD_FACTS } from '../../core/weather';
import { Badge } from '../Badge';
import { Card, CardTitle } from '../Card';
import { FIELD_LOOKS } from '../forecast/fields';
import { Text } from '../Text';
import { MissRow } from './MissRow';
import { ModelRows, scaleOf } from './ModelRows';

const BADGES = {
  better: { label: 'Skyweft ahead', tone: 'observed' },
  same: { label: 'About the same', tone: 'quiet' },
  worse: { label: 'Official ahead', tone: 'caution' },
} as const;

export function ScoreCard({ stat, hasOfficial }: { stat: AccuracyStat; hasOfficial: boolean }) {
  const { field, appMae, officialMae, verdict, days } = stat;
  const { icon, tone } = FIELD_LOOKS[field];
  const max = officialMae === null ? scaleOf(stat) : 1.1 * Math.max(appMae ?? 0, officialMae);
  return (
    <Card testID={`score-${field}`} className="gap-3.5">
      <CardTitle title={FIELD_FACTS[field].label} icon={icon}>
        {verdict && <Badge {...BADGES[verdict]} />}
      </CardTitle>
      {appMae === null ? (
        <Text tone="quiet">
          {collecting(days)}.
          {field === 'precip' &&
            !days &&
            ' This station may not report amounts; most outside the US don’t.'}
        </Text>
      ) : (
        <>
          <Text variant="note" className="-my-1.5">
            Average miss. Shorter is better.
          </Text>
          <MissRow large field={field} label="Skyweft" value={appMae} max={max} tone={tone} />
          {officialMae === null ? (
            <ModelRows stat={stat} />
          ) : (
            <MissRow
              large
              field={field}
              label="Official"
              note="National Weather Service"
              value={officialMae}
              max={max}
              tone="outline"
            />
          )}
          <Text>
            {verdictSentence(stat) ??
              (hasOfficial
                ? 'Too few days have an official forecast to compare with, so ours stands beside the raw models.'
                : 'The National Weather Service doesn’t forecast here, so ours stands beside the raw models.')}
          </Text>
          <Text variant="note" className="-mt-2">
            {scopeSentence(stat)}
          </Text>
        </>
      )}
    </Card>
  );
}

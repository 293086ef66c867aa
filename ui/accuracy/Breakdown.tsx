import { useState } from 'react';
import { bandSentence } from '../../core/accuracy/sentences';
import type { AccuracyStat } from '../../core/api/accuracy';
import { useFormat } from '../../state/preferences';
import { Card, CardTitle } from '../Card';
import { FIELD_LOOKS, FIELD_OPTIONS } from '../forecast/fields';
import { Segments } from '../Segments';
import { Text } from '../Text';
import { MissBar } from './MissBar';
import { MissChart } from './MissChart';
import { ModelRows } from './ModelRows';

const AIMED_COVER = 0.8;

/** One field's score taken apart: by day, by lead, by model, and the band. */
export function Breakdown({ stats }: { stats: readonly AccuracyStat[] }) {
  const { times } = useFormat();
  const [chosen, setChosen] = useState('temp');
  const scored = stats.filter(({ appMae }) => appMae !== null);
  const stat = scored.find(({ field }) => field === chosen) ?? scored[0];
  if (!stat) return null;

  const { field, byDay, byLead, bandCover } = stat;
  const options = FIELD_OPTIONS.filter(({ value }) => scored.some((one) => one.field === value));
  return (
    <>
      {options.length > 1 && (
        <Segments
          label="Field"
          options={options}
          value={field}
          onChange={(next) => setChosen(next)}
          className="mt-1"
        />
      )}
      <MissChart
        key={`days ${field} ${stat.window}`}
        title="Miss, day by day"
        icon="calendar"
        stat={stat}
        points={byDay}
        labelAt={(i) => times.date(byDay[i]?.date)}
      />
      <MissChart
        key={`leads ${field} ${stat.window}`}
        title="Miss by days ahead"
        icon="trending-up"
        stat={stat}
        points={byLead}
        labelAt={(i) => `Day ${byLead[i]?.leadDay}`}
      />
      {stat.officialMae !== null && (
        <Card className="gap-3.5">
          <CardTitle title="The raw models" icon="layers" />
          <ModelRows stat={stat} />
        </Card>
      )}
      {bandCover !== null && (
        <Card className="gap-3">
          <CardTitle title="Inside our range" icon="resize" />
          <Text variant="figure" tone={FIELD_LOOKS[field].tone}>
            {Math.round(100 * bandCover)}%<Text variant="unit"> of hours</Text>
          </Text>
          <MissBar
            value={bandCover}
            max={1}
            tone={FIELD_LOOKS[field].tone}
            mark={{ value: AIMED_COVER, tone: 'strong' }}
          />
          <Text variant="note">{bandSentence(field, bandCover)}</Text>
        </Card>
      )}
    </>
  );
}

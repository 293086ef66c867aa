import { useState } from 'react';
import { View } from 'react-native';
import type { Confidence } from '../../../core/api/forecast';
import { shownSum } from '../../../core/forecast/shownSum';
import type { Field } from '../../../core/weather';
import { useConfidence } from '../../../state/forecast/useForecast';
import { useActivePlace } from '../../../state/places';
import { useFormat } from '../../../state/preferences';
import { useTheme } from '../../../state/theme';
import { bandRole } from '../../../theme/colors';
import { Card, Divider } from '../../Card';
import { ChartKey } from '../../charts/ChartKey';
import { Chips } from '../../Chips';
import { Sheet } from '../../Sheet';
import { EmptyState, QueryState } from '../../States';
import { BandChart } from '../BandChart';
import { FIELD_LOOKS, FIELD_OPTIONS, scaleOf } from '../fields';
import { ChosenHour } from './ChosenHour';
import { modelLines } from './modelLines';
import { SumCard } from './SumCard';
import { WeightsCard } from './WeightsCard';

interface WorkProps {
  confidence: Confidence;
  at: number;
  onChoose(instant: number): void;
}

function Work({ confidence, at, onChoose }: WorkProps) {
  const { units } = useFormat();
  const { colors } = useTheme();
  const { field, hours } = confidence;
  const index = Math.max(
    0,
    hours.findLastIndex(({ validTime }) => Date.parse(validTime) <= at),
  );
  const hour = hours[index];
  if (!hour) {
    return (
      <EmptyState
        icon="analytics"
        title="No model covers this"
        message="Choose another field or day."
      />
    );
  }

  const validTimes = hours.map(({ validTime }) => validTime);
  const choose = (chosen: number) => onChoose(Date.parse(validTimes[chosen] ?? hour.validTime));
  const lines = modelLines(confidence, colors);
  const sum = shownSum(hour, field, units);
  const { tone } = FIELD_LOOKS[field];
  return (
    <>
      <Card className="gap-3">
        <ChosenHour
          field={field}
          hour={hour}
          scale={scaleOf(field, hours)}
          onEarlier={index > 0 ? () => choose(index - 1) : undefined}
          onLater={index < hours.length - 1 ? () => choose(index + 1) : undefined}
        />
        <Divider />
        <BandChart
          field={field}
          validTimes={validTimes}
          bands={hours}
          lines={lines}
          height={180}
          selected={index}
          onSelect={choose}
        />
        <ChartKey
          series={[{ label: 'Skyweft', color: colors[tone] }, ...lines]}
          band={{ label: 'Likely range: holds 8 times in 10', color: colors[bandRole(tone)] }}
        />
      </Card>
      <WeightsCard
        confidence={confidence}
        terms={sum.terms}
        colorOf={(model) => lines.find((line) => line.model === model)?.color}
      />
      <SumCard confidence={confidence} validTime={hour.validTime} sum={sum} />
    </>
  );
}

export function ConfidenceSheet(opened: { field: Field; at: number; date?: string }) {
  const [field, setField] = useState(opened.field);
  const [at, setAt] = useState(opened.at);
  const place = useActivePlace();
  const query = useConfidence(field, opened.date);
  return (
    <Sheet tall title="Confidence" subtitle={place ? `How we forecast ${place.name}` : undefined}>
      <Chips<Field>
        label="Field"
        options={FIELD_OPTIONS}
        value={field}
        onChange={setField}
        className="-my-1.5"
      />
      <QueryState query={query} loading="Gathering the models…">
        {(confidence) => (
          // The last field's working stays until the next arrives, and must not pass for it.
          <View
            aria-busy={query.isPlaceholderData}
            className="gap-3.5"
            style={{ opacity: query.isPlaceholderData ? 0.35 : 1 }}
          >
            <Work confidence={confidence} at={at} onChoose={setAt} />
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}

import { View } from 'react-native';
import type { Confidence } from '../../../core/api/forecast';
import { learningNote } from '../../../core/forecast/sentences';
import type { ShownSum } from '../../../core/forecast/shownSum';
import { formatAge } from '../../../core/localTime';
import { modelLabel, MODEL_MAKERS } from '../../../core/weather';
import { useFormat } from '../../../state/preferences';
import { useNow } from '../../../state/useNow';
import { Card, CardTitle } from '../../Card';
import { Text } from '../../Text';

interface Props {
  confidence: Confidence;
  terms: ShownSum['terms'];
  colorOf(model: string): string | undefined;
}

export function WeightsCard({ confidence: { station, models }, terms, colorOf }: Props) {
  const format = useFormat();
  const now = useNow();
  const heaviest = Math.max(...terms.map(({ percent }) => percent));
  const makers: Record<string, string> = MODEL_MAKERS;
  return (
    <Card className="gap-3">
      <CardTitle icon="scale" title="Weights">
        <Text variant="note">Total 100%</Text>
      </CardTitle>
      {terms.map(({ model, percent }) => {
        const run = models.find((listed) => listed.model === model);
        const age = run && `${run.old ? 'late, ' : ''}${formatAge(now - Date.parse(run.runTime))}`;
        return (
          <View key={model} accessible className="gap-1">
            <View className="flex-row items-baseline gap-2">
              <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="control" tone="strong">
                  {modelLabel(model)}
                </Text>
                <Text variant="tiny" tone={run?.old ? 'caution' : 'quiet'} className="shrink">
                  {[makers[model], age].filter(Boolean).join(' · ')}
                </Text>
              </View>
              <Text testID="model-weight" variant="control" tone="strong">
                {percent}%
              </Text>
            </View>
            <View className="h-1.5 rounded-full bg-line">
              <View
                className="h-1.5 rounded-full"
                style={{
                  width: `${(percent / Math.max(50, heaviest)) * 100}%`,
                  backgroundColor: colorOf(model),
                }}
              />
            </View>
          </View>
        );
      })}
      <Text variant="note">
        {learningNote(station, format)}
        {station?.days
          ? ` The closer a model came, the more it counts. Last tuned ${format.times.dateClock(station.updatedAt)}.`
          : null}
      </Text>
    </Card>
  );
}

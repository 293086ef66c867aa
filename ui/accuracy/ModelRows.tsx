import { countOfDays } from '../../core/accuracy/sentences';
import type { AccuracyStat } from '../../core/api/accuracy';
import { modelLabel } from '../../core/weather';
import { FIELD_LOOKS } from '../forecast/fields';
import { Text } from '../Text';
import { MissRow } from './MissRow';

export const scaleOf = ({ appMae, models }: AccuracyStat): number =>
  1.1 * Math.max(appMae ?? 0, ...models.flatMap((model) => [model.mae, model.appMae]));

/** Models reach different leads, so each bar carries our error over that model's own hours. */
export function ModelRows({ stat }: { stat: AccuracyStat }) {
  const { field, models } = stat;
  return (
    <>
      {models.map(({ model, mae, appMae, leadDays }) => (
        <MissRow
          key={model}
          field={field}
          label={modelLabel(model)}
          note={leadDays < stat.leadDays ? `up to ${countOfDays(leadDays)} ahead` : undefined}
          value={mae}
          max={scaleOf(stat)}
          tone="outline"
          mark={{ value: appMae, tone: FIELD_LOOKS[field].tone }}
        />
      ))}
      <Text variant="note">The mark on each bar is Skyweft’s miss over the same hours.</Text>
    </>
  );
}

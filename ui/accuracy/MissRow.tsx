import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { AccuracyStat } from '../../core/api/accuracy';
import { Text } from '../Text';
import { MissBar } from './MissBar';
import { useMissText } from './missText';

interface Props extends ComponentProps<typeof MissBar> {
  field: AccuracyStat['field'];
  label: string;
  note?: string;
  large?: boolean;
}

/** A forecaster's name and error over a bar. */
export function MissRow({ field, label, note, large, ...bar }: Props) {
  const miss = useMissText(field);
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-baseline gap-2">
        <Text variant="control" tone="strong" className="flex-1">
          {label}
          {note ? <Text variant="note">{`  ${note}`}</Text> : null}
        </Text>
        <Text
          variant={large ? 'figure' : 'value'}
          tone={bar.tone === 'outline' ? 'strong' : bar.tone}
        >
          {miss.digits(bar.value)}
          <Text variant="unit"> {miss.unit}</Text>
        </Text>
      </View>
      <MissBar {...bar} />
    </View>
  );
}

import { View } from 'react-native';
import { CLIMATE_ELEMENTS, type Records } from '../../../core/api/outdoors/history';
import { useFormat } from '../../../state/preferences';
import { useStacked } from '../../room';
import { Text } from '../../Text';
import { ELEMENT_FACTS, elementText } from './elements';

const TIES_SHOWN = 3;

/** Each record with its dates, newest first. */
export function RecordRows({ records }: { records: Records }) {
  const { units, times } = useFormat();
  const stacked = useStacked();
  return (
    <View className="gap-2.5">
      {CLIMATE_ELEMENTS.map((element) => {
        const record = records[element];
        if (!record) return null;
        const dates = record.dates.slice(-TIES_SHOWN).reverse().map(times.fullDate);
        const more = record.dates.length - dates.length;
        return (
          <View key={element} accessible className="flex-row flex-wrap gap-x-2">
            <Text variant="control" className={`font-normal ${stacked ? 'w-full' : 'flex-1'}`}>
              {ELEMENT_FACTS[element].record}
            </Text>
            <Text variant="control" tone={ELEMENT_FACTS[element].tone} className="font-bold">
              {elementText(element, record.value, units)}
            </Text>
            <Text
              variant="control"
              tone="quiet"
              className={`text-right font-normal ${stacked ? 'flex-1' : 'min-w-[36%]'}`}
            >
              {[...dates, ...(more ? [`and ${more} more`] : [])].join('\n')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

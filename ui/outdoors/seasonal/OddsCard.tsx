import { View } from 'react-native';
import type { Lean } from '../../../core/api/outdoors/seasonal';
import {
  chanceOf,
  describeLean,
  LEAN_LABELS,
  oddsOf,
  THIRDS,
  topOfBand,
  type OutlookElement,
} from '../../../core/outdoors/seasons';
import { useTheme } from '../../../state/theme';
import { bandRole } from '../../../theme/colors';
import { Card, CardTitle } from '../../Card';
import { Text } from '../../Text';
import { ELEMENT_TITLES, LEAN_TONES } from './leans';

const ALIGNMENT = { below: 'items-start', normal: 'items-center', above: 'items-end' };

export function OddsCard({ element, lean }: { element: OutlookElement; lean: Lean }) {
  const { colors } = useTheme();
  const { title, sentence } = describeLean(element, lean);
  const tones = LEAN_TONES[element];
  return (
    <Card testID={`outlook-${element}`} className="gap-3">
      <CardTitle
        title={ELEMENT_TITLES[element]}
        icon={element === 'temp' ? 'thermometer' : 'rainy'}
      />
      <View className="gap-0.5">
        <Text variant="figure">{title}</Text>
        <Text>{sentence}</Text>
      </View>
      <View className="h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {THIRDS.map((third) => (
          <View
            key={third}
            style={{
              flex: oddsOf(lean)[third] + oddsOf(topOfBand(lean))[third],
              backgroundColor: colors[bandRole(tones[third])],
              opacity: third === lean.category ? 1 : 0.4,
            }}
          />
        ))}
      </View>
      <View className="-mt-1 flex-row">
        {THIRDS.map((third) => (
          <View key={third} accessible className={`flex-1 ${ALIGNMENT[third]}`}>
            <Text variant="value" tone={third === lean.category ? tones[third] : 'strong'}>
              {chanceOf(lean, third)}
            </Text>
            <Text variant="note">{LEAN_LABELS[element][third]}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

import { View } from 'react-native';
import { useForecast } from '../../state/forecast/useForecast';
import { BandValue } from '../forecast/BandParts';
import { ConditionIcon } from '../forecast/ConditionIcon';

/** A place's sky and temperature now. Asking for them also readies its page, offline too. */
export function PlaceGlance() {
  const current = useForecast().outlook?.current;
  if (!current) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <ConditionIcon condition={current.condition} isNight={current.isNight} size={28} />
      <BandValue
        field="temp"
        band={current.temp}
        variant="figure"
        className="min-w-10 text-right"
      />
    </View>
  );
}

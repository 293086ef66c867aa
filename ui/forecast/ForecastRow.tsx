import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { Hour } from '../../core/forecast/outlook';
import { FigureButton } from '../FigureButton';
import { useStacked } from '../room';
import { useTextScale } from '../Text';
import { ChanceTag } from './BandParts';
import { ConditionIcon } from './ConditionIcon';

interface Props extends Omit<ComponentProps<typeof FigureButton>, 'children'> {
  when: ReactNode;
  sky: Pick<Hour, 'condition' | 'precipChance'> & { isNight?: boolean };
  value?: ReactNode;
  bar: ReactNode;
}

/** An hour or a day, in columns that line up. With large text its bar takes a line of its own. */
export function ForecastRow({ when, sky, value, bar, ...button }: Props) {
  const textScale = useTextScale();
  const stacked = useStacked();
  return (
    <FigureButton
      {...button}
      className="active:bg-line"
      figureClassName={`flex-row items-center gap-x-2 ${stacked ? 'flex-wrap py-2.5' : 'min-h-[52px] py-1'}`}
    >
      <View style={{ minWidth: 46 * textScale }}>{when}</View>
      <View className="items-center" style={{ minWidth: 36 * textScale }}>
        <ConditionIcon condition={sky.condition} isNight={sky.isNight} size={stacked ? 36 : 28} />
        <ChanceTag percent={sky.precipChance} />
      </View>
      {value && (
        <View
          className={stacked ? 'grow items-end' : 'pl-1'}
          style={{ minWidth: stacked ? 0 : 68 * textScale }}
        >
          {value}
        </View>
      )}
      <View className={stacked ? 'w-full' : 'flex-1'}>{bar}</View>
    </FigureButton>
  );
}

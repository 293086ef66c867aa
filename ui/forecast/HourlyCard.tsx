import { use, useRef, useState } from 'react';
import { setListField, useListField } from '../../state/forecast/listField';
import { Button } from '../Button';
import { Card, CardTitle } from '../Card';
import { Chips } from '../Chips';
import { RevealCardContext } from '../ScrollColumn';
import { FIELD_OPTIONS, scaleOf } from './fields';
import type { ForecastCardProps } from './forecastCard';
import { HourRows } from './HourRows';
import { openConfidence } from './links';
import { Meteogram } from './Meteogram';

/** All 48 rows would push the days four screens down, so the chart stands in for the later ones. */
const FOLDED_ROWS = 6;

export function HourlyCard({ outlook: { hours, current } }: ForecastCardProps) {
  const field = useListField();
  const [unfolded, setUnfolded] = useState(false);
  const reveal = use(RevealCardContext);
  const justFolded = useRef(false);
  const bands = hours.map((hour) => hour[field]);
  return (
    <Card
      testID="hourly-card"
      className="gap-2 pb-1"
      // Folding takes three screens away, which would leave the reader at the foot of the page.
      onLayout={({ nativeEvent: { layout } }) => {
        if (justFolded.current) reveal?.(layout.y);
        justFolded.current = false;
      }}
    >
      <CardTitle
        icon="time"
        title={`Next ${hours.length} hours`}
        link={{ label: 'Models', onPress: () => openConfidence({ field }) }}
      />
      <Chips label="Field" options={FIELD_OPTIONS} value={field} onChange={setListField} />
      <Meteogram hours={hours} field={field} onPress={() => openConfidence({ field })} />
      <HourRows
        hours={unfolded ? hours : hours.slice(0, FOLDED_ROWS)}
        field={field}
        scale={scaleOf(field, bands)}
        current={current}
        onOpen={({ instant }) => openConfidence({ field, at: instant })}
      />
      {hours.length > FOLDED_ROWS && (
        <Button
          kind="link"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={unfolded ? 'Show fewer hours' : `Show all ${hours.length} hours`}
          onPress={() => {
            justFolded.current = unfolded;
            setUnfolded(!unfolded);
          }}
          className="-mt-2"
        />
      )}
    </Card>
  );
}

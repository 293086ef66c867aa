import { View } from 'react-native';
import {
  getReservoirs,
  type PoolMeasure,
  type Reservoir,
  type Reservoirs,
} from '../../../core/api/outdoors/reservoirs';
import { DASH } from '../../../core/units';
import { useChooseStation } from '../../../state/outdoors/useChooseStation';
import { useTab } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { showToast } from '../../../state/toast';
import { Card, CardTitle, Divider } from '../../Card';
import type { FigureProps } from '../../FigureGrid';
import { Group, Row } from '../../Group';
import { EmptyState } from '../../States';
import { Text } from '../../Text';
import { Figures } from '../Figures';
import { PartState, SourceNote, TabState } from '../Sourced';
import { StationButton, whereIs } from '../StationButton';
import { NO_PROJECT, USACE, usePoolFigure } from './poolFigures';
import { PoolTrend } from './PoolTrend';

const OTHERS_SHOWN = 5;

function PoolCard({ reservoir, part }: { reservoir: Reservoir; part: Reservoirs['projects'] }) {
  const { times } = useFormat();
  const figureOf = usePoolFigure();
  const timed = (measure: PoolMeasure) => {
    const figure = figureOf(reservoir, measure);
    return figure.value === DASH
      ? figure
      : {
          ...figure,
          note: `${times.weekdayClock(reservoir.latest[measure]?.time)} · ${figure.note}`,
        };
  };
  return (
    <Card testID="pool" className="gap-3.5">
      <CardTitle title="Reservoir" icon="fish" />
      <StationButton kind="reservoir" station={reservoir} />
      <Figures figures={[timed('elevation'), timed('storage')]} />
      <Divider />
      <Figures figures={[timed('release'), timed('inflow')]} />
      <SourceNote part={part} source={USACE}>
        {reservoir.datum && `Elevation is above ${reservoir.datum}. `}Readings are provisional, and
        releases can change without warning.
      </SourceNote>
    </Card>
  );
}

function OtherProjects({ others }: { others: Reservoir[] }) {
  const { units } = useFormat();
  const figureOf = usePoolFigure();
  const text = ({ value, unit, tone }: FigureProps) =>
    [value, unit, tone && '(old)'].filter(Boolean).join(' ');
  const { choose } = useChooseStation('reservoir');
  if (!others.length) return null;
  return (
    <Group title="Also nearby">
      {others.map((other) => (
        <Row
          key={other.id}
          label={other.name}
          hint={whereIs(other, units)}
          chevron={false}
          onPress={() => choose(other.id, () => showToast(`Showing ${other.name}`))}
        >
          <View className="items-end">
            <Text variant="label">{text(figureOf(other, 'elevation'))}</Text>
            <Text variant="note">Release {text(figureOf(other, 'release'))}</Text>
          </View>
        </Row>
      ))}
    </Group>
  );
}

export function ReservoirsTab() {
  return (
    <TabState query={useTab(getReservoirs)}>
      {({ projects, trends }) => (
        <PartState
          part={projects}
          source={USACE}
          none={<EmptyState icon="fish" title="Not covered here" message={NO_PROJECT} />}
        >
          {({ shown, options }) => (
            <>
              <PoolCard reservoir={shown} part={projects} />
              <Card testID="pool-trend" className="gap-3">
                <CardTitle title="Trend" icon="trending-up" />
                <PartState bare part={trends} source={USACE}>
                  {(data) => <PoolTrend reservoir={shown} trends={data} />}
                </PartState>
              </Card>
              <OtherProjects
                others={options.filter(({ id }) => id !== shown.id).slice(0, OTHERS_SHOWN)}
              />
            </>
          )}
        </PartState>
      )}
    </TabState>
  );
}

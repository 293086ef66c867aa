import { getReservoirs } from '../../../core/api/outdoors/reservoirs';
import { useTab } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { Text } from '../../Text';
import { Figures } from '../Figures';
import { HomeCardFrame } from '../HomeCardFrame';
import { PartState, SourceNote } from '../Sourced';
import { whereIs } from '../StationButton';
import { NO_PROJECT, USACE, usePoolFigure } from './poolFigures';

export function ReservoirsCard() {
  const { units } = useFormat();
  const figureOf = usePoolFigure();
  return (
    <HomeCardFrame tab="reservoirs" query={useTab(getReservoirs)}>
      {({ projects }) => (
        <PartState
          bare
          part={projects}
          source={USACE}
          none={<Text tone="quiet">{NO_PROJECT}</Text>}
        >
          {({ shown }) => (
            <>
              <Text variant="label">
                {shown.name} <Text variant="note">{whereIs(shown, units)}</Text>
              </Text>
              <Figures figures={[figureOf(shown, 'elevation'), figureOf(shown, 'release')]} />
              <SourceNote part={projects} source={USACE} />
            </>
          )}
        </PartState>
      )}
    </HomeCardFrame>
  );
}

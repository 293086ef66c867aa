import { getOcean } from '../../core/api/outdoors/ocean';
import { getReservoirs } from '../../core/api/outdoors/reservoirs';
import {
  STATION_KINDS,
  type NearbyStation,
  type StationChoice,
  type StationKind,
} from '../../core/api/outdoors/tab';
import { useChooseStation } from '../../state/outdoors/useChooseStation';
import { useTab } from '../../state/outdoors/useTab';
import { useActivePlace } from '../../state/places';
import { useFormat } from '../../state/preferences';
import { Group, TickRow } from '../Group';
import { goBack } from '../navigation';
import { Sheet } from '../Sheet';
import { EmptyState, QueryState } from '../States';
import { STATION_NOUNS, whereIs } from './StationButton';

interface OptionsProps<Station> {
  kind: StationKind;
  choice: StationChoice<Station> | null;
  detailOf?(station: Station): string;
}

function Options<Station extends NearbyStation>({ kind, choice, detailOf }: OptionsProps<Station>) {
  const { units } = useFormat();
  const place = useActivePlace();
  const { choose, pending } = useChooseStation(kind);
  if (!choice || !place)
    return <EmptyState icon="location" title={`No ${STATION_NOUNS[kind]} nearby`} />;

  const savedId = choice.isChosen ? choice.shown.id : null;
  const row = (stationId: string | null, label: string, hint: string) => (
    <TickRow
      key={stationId ?? ''}
      label={label}
      hint={hint}
      checked={stationId === (pending ? pending.stationId : savedId)}
      onPress={() => choose(stationId, goBack)}
    />
  );
  return (
    <>
      <Group>
        {row(
          null,
          'Automatic',
          kind === 'tide' ? 'The nearest one' : 'The nearest one that is reporting',
        )}
      </Group>
      <Group note={`Your choice is kept for ${place.name}.`}>
        {choice.options.map((station) =>
          row(
            station.id,
            station.name,
            [whereIs(station, units), detailOf?.(station)].filter(Boolean).join(' · '),
          ),
        )}
      </Group>
    </>
  );
}

function OceanOptions({ kind }: { kind: StationKind }) {
  return (
    <QueryState query={useTab(getOcean)}>
      {({ tideStations, buoys }) =>
        kind === 'tide' ? (
          <Options
            kind={kind}
            choice={tideStations.data}
            detailOf={({ isSubordinate }) => (isSubordinate ? 'Highs and lows' : 'Full curve')}
          />
        ) : (
          <Options
            kind={kind}
            choice={buoys.data}
            detailOf={({ id, hasWaves, hasWaterTemp }) =>
              `${id} · ${hasWaves ? 'Waves' : hasWaterTemp ? 'Temperature, no waves' : 'Not reporting'}`
            }
          />
        )
      }
    </QueryState>
  );
}

function ReservoirOptions() {
  return (
    <QueryState query={useTab(getReservoirs)}>
      {({ projects }) => <Options kind="reservoir" choice={projects.data} />}
    </QueryState>
  );
}

export function StationSheet({ kind: asked }: { kind?: string }) {
  const kind = STATION_KINDS.find((known) => known === asked) ?? 'tide';
  return (
    <Sheet title={`Choose a ${STATION_NOUNS[kind]}`} subtitle={useActivePlace()?.name}>
      {kind === 'reservoir' ? <ReservoirOptions /> : <OceanOptions kind={kind} />}
    </Sheet>
  );
}

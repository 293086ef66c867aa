import { getOcean } from '../../core/api/outdoors/ocean';
import { getReservoirs } from '../../core/api/outdoors/reservoirs';
import { chooseStation, type StationKind } from '../../core/api/outdoors/tab';
import { useActivePlace } from '../places';
import { useEndpointMutation } from '../useEndpoint';

/** Saves the active place's station. `onShown` runs once its tab has been fetched again. */
export function useChooseStation(kind: StationKind) {
  const place = useActivePlace();
  const { mutate, isPending, variables } = useEndpointMutation(chooseStation, {
    invalidates: [kind === 'reservoir' ? getReservoirs : getOcean],
  });
  return {
    pending: isPending ? variables.body : null,
    choose(stationId: string | null, onShown: () => void) {
      if (place)
        mutate({ params: { id: place.id, kind }, body: { stationId } }, { onSuccess: onShown });
    },
  };
}

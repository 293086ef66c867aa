import { useState } from 'react';
import { View } from 'react-native';
import { deletePlace, listPlaces, reorderPlaces, type Place } from '../../core/api/places';
import { usePlaces } from '../../state/places';
import { useFormat } from '../../state/preferences';
import { useEndpointMutation } from '../../state/useEndpoint';
import { IconButton } from '../Button';
import { confirm } from '../Confirm';
import { Page } from '../Page';
import { ReorderList } from '../ReorderList';
import { QueryState } from '../States';
import { Text } from '../Text';
import { LocationGroup } from './LocationGroup';
import { PlaceSearch } from './PlaceSearch';
import { RenamePlaceDialog } from './RenamePlaceDialog';

function PlaceList({ places }: { places: Place[] }) {
  const { units } = useFormat();
  const [renaming, setRenaming] = useState<Place | null>(null);
  const removal = useEndpointMutation(deletePlace, { invalidates: [listPlaces] });
  const reorder = useEndpointMutation(reorderPlaces, { invalidates: [listPlaces] });
  const unsavedOrder = reorder.isPending ? reorder.variables.body.ids : [];
  const ordered = [...places].sort(
    (a, b) => unsavedOrder.indexOf(a.id) - unsavedOrder.indexOf(b.id),
  );

  async function remove({ id, name }: Place) {
    const message = 'Its forecast and alerts go with it.';
    if (await confirm({ title: `Delete ${name}?`, message, action: 'Delete', destructive: true })) {
      removal.mutate({ params: { id } });
    }
  }

  return (
    <>
      <ReorderList
        onReorder={(ids) => reorder.mutate({ body: { ids } })}
        items={ordered.map((place) => ({
          id: place.id,
          name: place.name,
          content: (
            <View className="flex-1">
              <Text variant="label" numberOfLines={1}>
                {place.name}
              </Text>
              <Text variant="note" numberOfLines={1}>
                {place.lat.toFixed(2)}, {place.lon.toFixed(2)} ·{' '}
                {units.text('height', place.elevationM)}
              </Text>
            </View>
          ),
          controls: (
            <>
              <IconButton
                kind="plain"
                tone="link"
                icon="pencil"
                label={`Rename ${place.name}`}
                onPress={() => setRenaming(place)}
              />
              <IconButton
                kind="plain"
                tone="danger"
                icon="trash"
                label={`Delete ${place.name}`}
                onPress={() => void remove(place)}
              />
            </>
          ),
        }))}
      />
      {renaming && <RenamePlaceDialog place={renaming} onClose={() => setRenaming(null)} />}
    </>
  );
}

export function SavedPlacesScreen() {
  const { data, error, refetch } = usePlaces();
  return (
    <Page title="Saved places">
      <PlaceSearch />
      <QueryState
        query={{ data: data?.filter((place) => !place.isCurrent), error, refetch }}
        empty={{ icon: 'location', title: 'No saved places', message: 'Search above to add one.' }}
      >
        {(places) => <PlaceList places={places} />}
      </QueryState>
      <LocationGroup />
    </Page>
  );
}

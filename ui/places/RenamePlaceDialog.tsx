import { View } from 'react-native';
import { listPlaces, renamePlace, type Place } from '../../core/api/places';
import { invalidate } from '../../state/queryClient';
import { useServices } from '../../state/services';
import { useSubmitForm } from '../../state/useSubmitForm';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FormField } from '../TextField';

export function RenamePlaceDialog({ place, onClose }: { place: Place; onClose(): void }) {
  const { api } = useServices();
  const form = useSubmitForm(renamePlace.body, { name: place.name }, async (body) => {
    await api.call(renamePlace, { params: { id: place.id }, body });
    await invalidate(listPlaces);
    onClose();
  });
  return (
    <Dialog title="Rename place" onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        error={form.failure}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <View className="gap-1">
        <Button label="Save" busy={form.busy} onPress={form.submit} />
        <Button kind="link" label="Cancel" onPress={onClose} />
      </View>
    </Dialog>
  );
}

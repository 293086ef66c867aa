import { useState } from 'react';
import { View } from 'react-native';
import { changePreset, deletePreset, listPresets, type Preset } from '../../core/api/query';
import { showError, showToast } from '../../state/toast';
import { useEndpointMutation } from '../../state/useEndpoint';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Row } from '../Group';
import { Text } from '../Text';
import { PresetForm } from './PresetForm';

/** Every step stays in one dialog, since iOS can't present a second while the first closes. */
export function PresetMenu({ preset, onClose }: { preset: Preset; onClose(): void }) {
  const { id, name, pinned } = preset;
  const [step, setStep] = useState<'menu' | 'rename' | 'edit' | 'delete'>('menu');
  const closingWith = (toast: string) => ({
    invalidates: [listPresets],
    onSuccess() {
      onClose();
      showToast(toast);
    },
    onError(error: Error) {
      onClose();
      showError(error);
    },
  });
  const pinning = useEndpointMutation(
    changePreset,
    closingWith(pinned ? 'Taken off Forecast' : 'Pinned to Forecast'),
  );
  const removal = useEndpointMutation(deletePreset, closingWith('Preset deleted'));
  const title = {
    menu: name,
    rename: 'Rename preset',
    edit: 'Edit preset',
    delete: `Delete “${name}”?`,
  }[step];

  return (
    <Dialog title={title} onClose={onClose}>
      {step === 'rename' || step === 'edit' ? (
        <PresetForm preset={preset} nameOnly={step === 'rename'} onClose={onClose} />
      ) : (
        <View className="gap-1">
          {step === 'menu' ? (
            <View className="-mx-4 -mt-1">
              <Row
                chevron={false}
                icon="pin"
                label={pinned ? 'Unpin from Forecast' : 'Pin to Forecast'}
                disabled={pinning.isPending}
                onPress={() => pinning.mutate({ params: { id }, body: { pinned: !pinned } })}
              />
              <Row chevron={false} icon="text" label="Rename" onPress={() => setStep('rename')} />
              <Row chevron={false} icon="create" label="Edit" onPress={() => setStep('edit')} />
              <Row
                chevron={false}
                icon="trash"
                label="Delete"
                danger
                onPress={() => setStep('delete')}
              />
            </View>
          ) : (
            <>
              <Text className="mb-3">This can’t be undone.</Text>
              <Button
                kind="danger"
                label="Delete preset"
                busy={removal.isPending}
                onPress={() => removal.mutate({ params: { id } })}
              />
            </>
          )}
          <Button kind="link" label="Cancel" onPress={onClose} />
        </View>
      )}
    </Dialog>
  );
}

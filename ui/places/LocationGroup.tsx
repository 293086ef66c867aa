import { Linking, Platform } from 'react-native';
import { deletePlace, listPlaces } from '../../core/api/places';
import {
  askForLocation,
  declineLocation,
  useDevicePlace,
  useLocationAccess,
  type LocationAccess,
} from '../../state/location';
import { usePlaces } from '../../state/places';
import { showError } from '../../state/toast';
import { useEndpointMutation } from '../../state/useEndpoint';
import { confirm } from '../Confirm';
import { Group, Row, SwitchRow } from '../Group';

async function allow(scope: keyof LocationAccess) {
  const answer = await askForLocation(scope);
  if (answer === 'granted') return;
  if (Platform.OS === 'web') return showError('Allow location for this site in your browser.');
  if (answer !== 'blocked') return;
  const message = 'Your phone no longer lets Skyweft ask. You can allow it in Settings.';
  if (await confirm({ title: 'Location is blocked', message, action: 'Open Settings' })) {
    await Linking.openSettings();
  }
}

/** Whether one place follows the device. */
export function LocationGroup() {
  const access = useLocationAccess();
  const { error } = useDevicePlace();
  const current = usePlaces().data?.find((place) => place.isCurrent);
  const removal = useEndpointMutation(deletePlace, { invalidates: [listPlaces] });
  const following = access?.foreground === 'granted';
  const forget = () => current && removal.mutate({ params: { id: current.id } });

  return (
    <Group note="Your position is rounded to about a kilometre before it is sent.">
      <SwitchRow
        icon="navigate"
        label="Use my location"
        hint={following ? (error?.message ?? current?.name) : 'Background alerts are off.'}
        value={following}
        onChange={(on) => void (on ? allow('foreground') : declineLocation().then(forget))}
      />
      {following && access.background !== 'unsupported' && (
        <Row
          icon="notifications"
          label="In the background"
          hint="Lets alerts follow you while Skyweft is closed."
          value={access.background === 'granted' ? 'On' : 'Off'}
          onPress={() =>
            void (access.background === 'granted' ? Linking.openSettings() : allow('background'))
          }
        />
      )}
      {access && !following && current && (
        <Row
          danger
          icon="trash"
          label="Forget my last position"
          hint={current.name}
          chevron={false}
          disabled={removal.isPending}
          onPress={forget}
        />
      )}
    </Group>
  );
}

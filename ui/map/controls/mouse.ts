import type { View } from 'react-native';
import type { MapController } from '../mapController';

/** Phones have no wheel or second button. */
export const watchMouse = (_surface: View, _map: MapController) => () => {};

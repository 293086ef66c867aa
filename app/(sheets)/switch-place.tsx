import { useLocalSearchParams } from 'expo-router';
import { PlaceSwitcher } from '../../ui/places/PlaceSwitcher';

export default function SwitchPlaceRoute() {
  const { search } = useLocalSearchParams<{ search?: string }>();
  return <PlaceSwitcher searching={search !== undefined} />;
}

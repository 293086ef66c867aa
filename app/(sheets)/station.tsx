import { useLocalSearchParams } from 'expo-router';
import { StationSheet } from '../../ui/outdoors/StationSheet';

export default function Station() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <StationSheet kind={kind} />;
}

import { useLocalSearchParams } from 'expo-router';
import { DaySheet } from '../../ui/forecast/DaySheet';

export default function Day() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <DaySheet date={date} />;
}

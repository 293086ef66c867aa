import { useLocalSearchParams } from 'expo-router';
import { FIELDS } from '../../core/weather';
import { ConfidenceSheet } from '../../ui/forecast/confidence/ConfidenceSheet';

export default function Confidence() {
  const { field, at, date } = useLocalSearchParams<{
    field?: string;
    at?: string;
    date?: string;
  }>();
  const known = FIELDS.find((name) => name === field);
  return <ConfidenceSheet field={known ?? 'temp'} at={Number(at)} date={date} />;
}

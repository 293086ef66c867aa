import type { QueryMode } from '../../core/api/query';
import { Segments } from '../Segments';

const MODES = [
  { value: 'dsl', label: 'Query' },
  { value: 'natural', label: 'Plain' },
] as const;

const IN_FULL = MODES.map(({ value, label }) => ({ value, label: `${label} language` }));

interface Props {
  value: QueryMode;
  onChange(mode: QueryMode): void;
  short?: boolean;
}

export function ModeToggle({ short, ...choice }: Props) {
  return <Segments label="Language" options={short ? MODES : IN_FULL} {...choice} />;
}

import { toIso } from '../../../core/clock';
import type { ModelId } from '../../../core/weather';
import type { LambertGribGrid } from '../../formats/grib2/gridSection';
import type { Settings } from '../../platform/settings';
import type { SourceField } from './sourceFields';

export type Area = NonNullable<Settings['MODEL_AREA']>;

export interface ByteRange {
  start: number;
  /** Inclusive; null reads to the end of the file. */
  end: number | null;
}

export interface IndexFormat {
  pathFor(gribPath: string): string;
  /** The byte range of each message, by name. */
  parse(text: string): Map<string, ByteRange>;
}

/** A file under a mirror's root. Without an index it holds one message. */
export interface ModelFile {
  path: string;
  index?: IndexFormat;
  /** The fields that we take from it, and their names in the index. */
  names: FieldNames;
}

export type FieldNames = Partial<Record<SourceField, string>>;

/** Steps are hours after the run's start. */
export interface WeatherModel {
  id: ModelId;
  mirrors(settings: Settings): string[];
  /** A regional model's published grid, to tell what it covers before any file is read. */
  region?: LambertGribGrid;
  runEveryHours: number;
  /** No run is complete sooner than this after its start. */
  earliestHours: number;
  steps(runTime: number): number[];
  files(runTime: number, step: number): ModelFile[];
  /** Ground height and land mask. */
  surface(runTime: number): ModelFile[];
  /** The cell centres, for a grid that has no geometry of its own. */
  cells?(runTime: number): ModelFile[];
  /** The step from which the precipitation in a step's file has been adding up. */
  precipSince(step: number): number;
  /** The last step that the map shows; the model is not on the map if left out. */
  mapHours?: number;
  megabytesPerStep: { download: number; stored: number };
}

/** Steps from `first` on, given as pairs of a spacing and the last step that has it. */
export function stepsFrom(first: number, ...spans: [every: number, last: number][]): number[] {
  const steps = [first];
  let step = first;
  for (const [every, last] of spans) while (step < last) steps.push((step += every));
  return steps;
}

export const padded = (step: number, digits: number): string => String(step).padStart(digits, '0');

export function runStamp(runTime: number): { date: string; hour: string } {
  const iso = toIso(runTime);
  return { date: iso.slice(0, 10).replaceAll('-', ''), hour: iso.slice(11, 13) };
}

export const fieldsOf = (names: FieldNames) => Object.entries(names) as [SourceField, string][];

export const filePerField = (names: FieldNames, pathOf: (name: string) => string): ModelFile[] =>
  fieldsOf(names).map(([field, name]) => ({ path: pathOf(name), names: { [field]: name } }));

export const onlyField = (files: ModelFile[], field: SourceField): ModelFile[] =>
  files
    .filter(({ names }) => names[field])
    .map((file) => ({ ...file, names: { [field]: file.names[field] } }));

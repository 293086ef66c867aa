import { z } from 'zod';
import {
  BANDS,
  FIELD_NAMES,
  FORMATS,
  LIMITS,
  MODEL_SUFFIXES,
  namesOf,
  STATS,
  STEPS,
} from '../query/language';
import { endpoint } from './endpoint';
import { idParams, isoTime, typedText } from './fields';

const measure = z.object({
  field: z.enum(FIELD_NAMES),
  stat: z.enum(namesOf(STATS)).nullable(),
  variant: z.enum([...namesOf(BANDS), ...MODEL_SUFFIXES]).nullable(),
});

/** `time` is a row's first cell. */
const reading = z.object({ value: z.number(), time: z.string() });

/** What code worked out about a result, in the stored units. A summary says nothing else. */
const factSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('matches'), count: z.number(), of: z.number() }),
  z.object({
    kind: z.literal('row'),
    measure,
    rank: z.enum(['only', 'top', 'bottom', 'first', 'last']),
    ...reading.shape,
  }),
  z.object({
    kind: z.literal('extremes'),
    measure,
    lowest: reading,
    highest: reading,
    mean: z.number(),
  }),
  z.object({
    kind: z.literal('total'),
    measure,
    value: z.number(),
    highest: reading,
    hasGaps: z.boolean(),
  }),
  z.object({ kind: z.literal('departure'), measure, difference: z.number(), normal: z.number() }),
  z.object({ kind: z.literal('trend'), measure, perDecade: z.number() }),
  z.object({
    kind: z.literal('agreement'),
    measure,
    models: z.number(),
    spread: z.number(),
    level: z.enum(['close', 'fair', 'poor']),
  }),
]);
export type Fact = z.infer<typeof factSchema>;

const stationSchema = z.object({
  kind: z.enum(['daily', 'hourly', 'recent']),
  id: z.string(),
  name: z.string(),
  distanceKm: z.number(),
});
export type StationUsed = z.infer<typeof stationSchema>;

/** A row's time, then a value for each field. */
export type ResultRow = [string, ...(number | null)[]];

export const resultSchema = z.object({
  /** The time's name, then each field's with its unit. */
  columns: z.array(z.string()),
  // Checking 130,000 cells one by one would hold up a phone.
  rows: z.custom<ResultRow[]>(Array.isArray),
  summary: z.string().nullable(),
  facts: z.array(factSchema),
  notices: z.array(z.string()),
  /** The query as it was understood. */
  query: z.string(),
  measures: z.array(measure),
  every: z.enum(namesOf(STEPS)),
  format: z.enum(FORMATS).nullable(),
  /** False when `where`, `top` or `bottom` left out rows between those shown. */
  isContinuous: z.boolean(),
  place: z.string(),
  stations: z.array(stationSchema),
  /** The time of the first period that holds forecast values. */
  forecastFrom: z.string().nullable(),
  /** For each field, the rows whose value covers only part of their period. */
  partialRows: z.array(z.array(z.number())),
  ranAt: isoTime,
});
export type QueryResult = z.infer<typeof resultSchema>;

/** Sent with status 202 while a record is fetched. Ask again until the result comes. */
export const importProgressSchema = z.object({
  /** From 0 to 1. */
  progress: z.number(),
  message: z.string(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

/** The keys that a refused query adds to its problem. */
export const queryRefusalSchema = z.object({
  code: z.string(),
  detail: z.string(),
  start: z.number(),
  end: z.number(),
  fixes: z.array(z.object({ label: z.string(), text: z.string() })),
});

export const runQuery = endpoint({
  method: 'POST',
  path: '/query',
  access: 'weather',
  body: z.object({
    text: z.string(),
    /** What `here` means; the user's first place when left out. */
    placeId: z.uuid().nullish(),
    /** The preset being run, whose `lastRunAt` is then set. */
    presetId: z.uuid().optional(),
  }),
  reply: z.union([resultSchema, importProgressSchema]),
});

export const MAX_PRESETS = 200;
export const QUERY_MODES = ['dsl', 'natural'] as const;
export type QueryMode = (typeof QUERY_MODES)[number];

export const presetDraftSchema = z.object({
  name: typedText(40),
  text: z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .pipe(typedText(LIMITS.characters)),
  mode: z.enum(QUERY_MODES),
  /** Shown as a card on the home screen. Pinning one preset unpins the other. */
  pinned: z.boolean(),
});
export type PresetDraft = z.infer<typeof presetDraftSchema>;

const presetSchema = presetDraftSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  createdAt: isoTime,
  lastRunAt: isoTime.nullable(),
});
export type Preset = z.infer<typeof presetSchema>;

export const listPresets = endpoint({
  method: 'GET',
  path: '/presets',
  access: 'account',
  reply: z.array(presetSchema),
});

export const addPreset = endpoint({
  method: 'POST',
  path: '/presets',
  access: 'account',
  body: presetDraftSchema.partial({ mode: true, pinned: true }),
  reply: presetSchema,
});

export const getPreset = endpoint({
  method: 'GET',
  path: '/presets/:id',
  access: 'account',
  params: idParams,
  reply: presetSchema,
});

export const changePreset = endpoint({
  method: 'PATCH',
  path: '/presets/:id',
  access: 'account',
  params: idParams,
  body: presetDraftSchema.partial(),
  reply: presetSchema,
});

export const deletePreset = endpoint({
  method: 'DELETE',
  path: '/presets/:id',
  access: 'account',
  params: idParams,
});

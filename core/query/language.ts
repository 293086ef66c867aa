import type { Quantity } from '../units';
import { MODELS, type ModelId } from '../weather';

export const LIMITS = {
  characters: 800,
  fields: 12,
  conditions: 5,
  placeName: 100,
  rows: 10_000,
} as const;

export const namesOf = <Table extends object>(table: Table) =>
  Object.keys(table) as (keyof Table & string)[];

export const STATS = {
  max: 'The highest in each row’s period',
  min: 'The lowest in each row’s period',
  mean: 'The average over each row’s period',
  sum: 'The total over each row’s period',
} as const;
export type Stat = keyof typeof STATS;

export const BANDS = {
  p10: 'The low end of the forecast’s band',
  p90: 'The high end of the forecast’s band',
} as const;
export const MODEL_SUFFIXES = MODELS.map((model) => model.toLowerCase() as Lowercase<ModelId>);
/** A line of the forecast other than the blend itself. */
export type Variant = keyof typeof BANDS | Lowercase<ModelId>;

/** How each unit is written, and its name in `UNITS`. `times` makes a multiple of that unit. */
export const UNIT_WORDS = {
  temperature: [
    { word: 'C', unit: 'celsius', spellings: ['celsius'] },
    { word: 'F', unit: 'fahrenheit', spellings: ['fahrenheit'] },
  ],
  wind: [
    { word: 'ms', unit: 'ms', spellings: ['m/s', 'mps'] },
    { word: 'kmh', unit: 'kmh', spellings: ['km/h', 'kph'] },
    { word: 'mph', unit: 'mph', spellings: [] },
    { word: 'kn', unit: 'knots', spellings: ['kt', 'kts', 'knots'] },
  ],
  rain: [
    { word: 'mm', unit: 'mm', spellings: [] },
    { word: 'in', unit: 'in', spellings: ['inch', 'inches'] },
    { word: 'cm', unit: 'mm', times: 10, spellings: [] },
  ],
  snow: [
    { word: 'cm', unit: 'cm', spellings: [] },
    { word: 'in', unit: 'in', spellings: ['inch', 'inches'] },
    { word: 'mm', unit: 'cm', times: 0.1, spellings: [] },
  ],
  percent: [{ word: '%', unit: 'percent', spellings: ['percent', 'pct'] }],
} satisfies Partial<Record<Quantity, UnitWord[]>>;
export type FieldQuantity = keyof typeof UNIT_WORDS;

export interface UnitWord {
  word: string;
  unit: string;
  times?: number;
  spellings: string[];
}

interface FieldDefinition {
  label: string;
  quantity: FieldQuantity;
  /** What a row holds when no suffix says otherwise. */
  stat: Stat;
  /** Worked out from the blended fields, so it has no band of its own. */
  derived?: true;
  /** Words that people try for it; an error offers the field in their place. */
  mistakenFor: string[];
}

const defineFields = <Name extends string>(fields: Record<Name, FieldDefinition>) => fields;

export const QUERY_FIELDS = defineFields({
  temp: {
    label: 'Temperature',
    quantity: 'temperature',
    stat: 'mean',
    mistakenFor: ['temperature', 'heat'],
  },
  precip: {
    label: 'Precipitation',
    quantity: 'rain',
    stat: 'sum',
    mistakenFor: ['precipitation', 'rain', 'rainfall', 'prcp'],
  },
  wind: { label: 'Wind', quantity: 'wind', stat: 'mean', mistakenFor: ['windspeed'] },
  gust: { label: 'Gusts', quantity: 'wind', stat: 'max', mistakenFor: ['windgust'] },
  cloud: {
    label: 'Cloud',
    quantity: 'percent',
    stat: 'mean',
    mistakenFor: ['cloudcover', 'sky', 'sun'],
  },
  humidity: { label: 'Humidity', quantity: 'percent', stat: 'mean', mistakenFor: ['rh', 'humid'] },
  snow: {
    label: 'Snowfall',
    quantity: 'snow',
    stat: 'sum',
    derived: true,
    mistakenFor: ['snowfall'],
  },
  dewpoint: {
    label: 'Dew point',
    quantity: 'temperature',
    stat: 'mean',
    derived: true,
    mistakenFor: ['dew'],
  },
  feels: {
    label: 'Feels-like',
    quantity: 'temperature',
    stat: 'mean',
    derived: true,
    mistakenFor: ['feelslike', 'windchill', 'heatindex'],
  },
});
export type QueryField = keyof typeof QUERY_FIELDS;
export const FIELD_NAMES = namesOf(QUERY_FIELDS);

export const isAmount = (field: QueryField): boolean => QUERY_FIELDS[field].stat === 'sum';

export const statsOf = (field: QueryField): Stat[] =>
  namesOf(STATS).filter((stat) => stat !== 'sum' || isAmount(field));

export const variantsOf = (field: QueryField): Variant[] => [
  ...(QUERY_FIELDS[field].derived ? [] : namesOf(BANDS)),
  ...MODEL_SUFFIXES,
];

export const unitWordsOf = (field: QueryField): UnitWord[] =>
  UNIT_WORDS[QUERY_FIELDS[field].quantity];

export const STEPS = {
  '1h': { noun: 'hour', spellings: ['h', 'hr', 'hour', 'hourly'] },
  '1d': { noun: 'day', spellings: ['d', 'day', 'daily'] },
  '1mo': { noun: 'month', spellings: ['mo', 'month', 'monthly'] },
  '1y': { noun: 'year', spellings: ['y', 'yr', 'year', 'yearly'] },
};
export type Step = keyof typeof STEPS;

export const DATE_WORDS = {
  today: 'The place’s own day',
  yesterday: 'The day before today',
  tomorrow: 'The day after today',
  weekend: 'This week’s Saturday and Sunday',
  'this-week': 'Monday to Sunday',
  'last-week': 'The week before this one',
  'next-week': 'The week after this one',
  'this-month': 'The whole month',
  'last-month': 'The month before this one',
  'this-year': 'The whole year',
  'last-year': 'The year before this one',
} as const;
export type DateWord = keyof typeof DATE_WORDS;

/** The first day of the record. It may only follow `from`. */
export const RECORD_START = 'start';

/** Each means the next such day, today included; `last-monday` is the latest before today. */
export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

/** The units of a date such as `-7d` or `+1w`. */
export const OFFSET_UNITS = { d: 'days', w: 'weeks', mo: 'months', y: 'years' } as const;

export const OPERATORS = {
  '>': 'above',
  '>=': 'at least',
  '<': 'below',
  '<=': 'at most',
  '=': 'exactly',
  '!=': 'other than',
} as const;
export type Operator = keyof typeof OPERATORS;

export const FORMATS = ['csv', 'json'] as const;
export type Format = (typeof FORMATS)[number];

/** In the order in which they are printed. After `get` they may come in any order, once each. */
export const CLAUSES = {
  get: { takes: '<fields>', help: 'What to show, with commas between', example: 'get temp,precip' },
  at: { takes: '<place>', help: 'Here, a saved place or any town', example: 'at Boston' },
  from: { takes: '<date>', help: 'The first day', example: 'from -7d' },
  to: { takes: '<date>', help: 'The last day, included', example: 'to today' },
  on: { takes: '<date>', help: 'One day, month or year', example: 'on 2024-07' },
  every: { takes: '<step>', help: 'A row each hour, day, month or year', example: 'every 1d' },
  where: {
    takes: '<condition>',
    help: 'Only rows that pass a test',
    example: 'where temp.max > 30C',
  },
  top: { takes: '<count> by <field>', help: 'The highest rows', example: 'top 10 by precip' },
  bottom: { takes: '<count> by <field>', help: 'The lowest rows', example: 'bottom 5 by temp.min' },
  first: { takes: '<count>', help: 'The earliest rows', example: 'first 1' },
  last: { takes: '<count>', help: 'The latest rows', example: 'last 3' },
  as: { takes: '<format>', help: 'The format to copy or share', example: 'as csv' },
} as const;
export type Keyword = keyof typeof CLAUSES;

/** A field with its suffixes: `temp.max.gfs`. */
export interface Measure {
  field: QueryField;
  stat: Stat | null;
  variant: Variant | null;
}

export interface Condition {
  measure: Measure;
  operator: Operator;
  value: number;
  /** A word of `UNIT_WORDS`, or null for the user's own unit. */
  unit: string | null;
}

export type RowPick =
  | { kind: 'top' | 'bottom'; count: number; by: Measure }
  | { kind: 'first' | 'last'; count: number; by?: undefined };

export interface Query {
  fields: Measure[];
  /** Null is `here`. */
  place: string | null;
  /** In their one printed spelling: `2024`, `2024-01`, `2024-01-07`, `today`, `-7d`, `friday`. */
  from: string | null;
  to: string | null;
  every: Step | null;
  where: Condition[];
  pick: RowPick | null;
  format: Format | null;
}

export const statOf = ({ field, stat }: Measure): Stat => stat ?? QUERY_FIELDS[field].stat;

export const EXAMPLES = [
  { title: 'The week ahead', text: 'get temp.max,temp.min,precip at here from today to +6d' },
  {
    title: 'The hottest days on record',
    text: 'get temp.max at here from start to yesterday top 10 by temp.max',
  },
  {
    title: 'The last big snowfall',
    text: 'get snow at here from start to yesterday where snow >= 6in last 1',
  },
  { title: 'Model against model', text: 'get temp,temp.gfs,temp.ecmwf at here' },
  { title: 'Last year’s rain, month by month', text: 'get precip at here on last-year every 1mo' },
  { title: 'Is it getting warmer?', text: 'get temp at here from start to last-year every 1y' },
] as const;

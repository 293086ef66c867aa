import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { MODELS } from '../../core/weather';

const commaList = <S extends z.ZodType<unknown, string>>(item: S) =>
  z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item).min(1));

const count = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number<string>(message).int(message).min(min, message).max(max, message);
};

const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));
const provider = (url: string) => baseUrl.prefault(url);
const mirrors = (...urls: string[]) => commaList(baseUrl).prefault(urls.join(','));

const AREA_FORM = 'must be south,west,north,east in degrees, such as 24,-125,50,-66';
export const area = commaList(z.coerce.number<string>(AREA_FORM))
  .pipe(z.tuple([z.number(), z.number(), z.number(), z.number()], AREA_FORM))
  .transform(([south, west, north, east]) => ({ south, west, north, east }))
  .refine(
    ({ south, west, north, east }) =>
      south >= -90 &&
      south < north &&
      north <= 90 &&
      Math.max(Math.abs(west), Math.abs(east)) <= 180,
    AREA_FORM,
  );

const settingsSchema = z.object({
  DATABASE_URL: z
    .string(
      'is missing: give PostgreSQL’s address, such as postgresql://user:password@host/skyweft',
    )
    .refine(
      (url) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url),
      'must look like postgresql://user:password@host/skyweft',
    ),
  DATABASE_POOL_SIZE: count(2, 200).default(10),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must be the mail server’s address, such as smtps://user:password@host',
    })
    .optional(),
  MAIL_FROM: z.email('must be the e-mail address that mail is sent from').optional(),
  OPERATOR_CONTACT: z
    .email('must be an e-mail address at which data providers can reach you')
    .optional(),

  HOST: z.string().optional(),
  PORT: count(0, 65535).default(4000),
  TRUSTED_PROXIES: count(0, 10).default(0),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: count(0, 65535).optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  WORKER_THREADS: count(1, 256).default(Math.min(4, availableParallelism())),
  SHARED_READ_MS: count(0, 5000).default(1000),
  PROVIDER_TIMEOUT_MS: count(50, 600_000).default(30_000),
  PROVIDER_RETRY_DELAY_MS: count(1, 60_000).default(2000),

  MODELS: commaList(z.string().toUpperCase().pipe(z.enum(MODELS))).default([...MODELS]),
  /** The UTC hours whose runs are taken; every run when unset. */
  MODEL_RUN_HOURS: commaList(count(0, 23)).optional(),
  /** The area whose model data is kept; the world when unset. */
  MODEL_AREA: area.optional(),

  CHAT_COMPLETIONS_URL: baseUrl.optional(),
  CHAT_COMPLETIONS_MODEL: z.string().optional(),
  CHAT_COMPLETIONS_KEY: z.string().optional(),
  MODEL_HUB_URL: provider('https://huggingface.co'),

  GFS_URLS: mirrors(
    'https://noaa-gfs-bdp-pds.s3.amazonaws.com',
    'https://storage.googleapis.com/global-forecast-system',
  ),
  HRRR_URLS: mirrors(
    'https://noaa-hrrr-bdp-pds.s3.amazonaws.com',
    'https://storage.googleapis.com/high-resolution-rapid-refresh',
  ),
  ECMWF_URLS: mirrors(
    'https://storage.googleapis.com/ecmwf-open-data',
    'https://ecmwf-forecasts.s3.eu-central-1.amazonaws.com',
    'https://data.ecmwf.int/forecasts',
  ),
  ICON_URLS: mirrors('https://opendata.dwd.de/weather/nwp/v1/m/icon'),
  GDPS_URLS: mirrors('https://dd.weather.gc.ca', 'https://hpfx.collab.science.gc.ca'),
  NBM_URLS: mirrors('https://noaa-nbm-grib2-pds.s3.amazonaws.com'),
  METAR_URL: provider('https://aviationweather.gov'),
  NWS_URL: provider('https://api.weather.gov'),
  RADAR_ARCHIVE_URL: provider('https://unidata-nexrad-level2.s3.amazonaws.com'),
  RADAR_CHUNKS_URL: provider('https://unidata-nexrad-level2-chunks.s3.amazonaws.com'),
  GOES_EAST_URL: provider('https://noaa-goes19.s3.amazonaws.com'),
  GOES_WEST_URL: provider('https://noaa-goes18.s3.amazonaws.com'),
  TERRAIN_URL: provider('https://s3.amazonaws.com/elevation-tiles-prod/terrarium'),
  NCEI_URL: provider('https://www.ncei.noaa.gov'),
  SWPC_URL: provider('https://services.swpc.noaa.gov'),
  TIDES_URL: provider('https://api.tidesandcurrents.noaa.gov'),
  NDBC_URL: provider('https://www.ndbc.noaa.gov'),
  PSL_URL: provider('https://downloads.psl.noaa.gov'),
  USACE_URL: provider('https://water.usace.army.mil/cda/reporting'),
  OUTLOOKS_URL: provider('https://mapservices.weather.noaa.gov/vector/rest/services/outlooks'),
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

const SETTING_NAMES = Object.keys(settingsSchema.shape);

export const settingsError = (causes: string[]) =>
  new Error(`Fix these settings: ${[...new Set(causes)].join('; ')}.`);

export function readSettings(environment: Environment): Settings {
  const given = SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw settingsError(causes);
}

import { z } from 'zod';

// One odd value, such as a wind given as text, must not cost the rest of its report.
const reading = z.number().nullish().catch(null);
const words = z.string().nullish().catch(null);

const reportSchema = z.object({
  icaoId: z.string().regex(/^\w{3,8}$/),
  /** Seconds since 1970. */
  obsTime: z.number().min(0).max(1e10),
  receiptTime: words,
  metarType: words,
  rawOb: words,
  /** °C */
  temp: reading,
  dewp: reading,
  /** Knots */
  wspd: reading,
  wgst: reading,
  /** Inches since the last routine report. */
  precip: reading,
  wxString: words,
  cover: words,
  clouds: z
    .array(z.object({ cover: words }))
    .nullish()
    .catch(null),
});
export type Report = z.infer<typeof reportSchema>;

/** Reads an answer of aviationweather.gov's METAR API. A record with no station or time is skipped. */
export function parseReports(text: string): Report[] {
  let records: unknown;
  try {
    records = JSON.parse(text);
  } catch {
    throw new Error('The METAR reports are empty, cut short or not JSON.');
  }
  if (!Array.isArray(records)) throw new Error('The METAR reports are not a JSON list.');
  const reports = records.flatMap((record) => reportSchema.safeParse(record).data ?? []);
  if (records.length && !reports.length) {
    throw new Error('No record is a METAR report: each needs an icaoId and an obsTime.');
  }
  return reports;
}

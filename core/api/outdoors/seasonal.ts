import { z } from 'zod';
import { part, tabEndpoint } from './tab';

const lean = z.object({
  /** The favoured third of the 1991–2020 range. */
  category: z.enum(['below', 'normal', 'above', 'equal']),
  /** The lower edge of its band: 33, 40, 50 and so on. */
  percent: z.number(),
});
export type Lean = z.infer<typeof lean>;

const season = z.object({
  /** The first day of the first of its three months. */
  from: z.iso.date(),
  issuedOn: z.iso.date(),
  temp: lean,
  precip: lean,
});
export type Season = z.infer<typeof season>;

export const getSeasonal = tabEndpoint('seasonal', { seasons: part(z.array(season)) });

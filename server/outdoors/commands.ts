import { toIso } from '../../core/clock';
import { inspectFiles } from '../platform/inspectFiles';
import { readCoopsSeries, readTideStations } from '../providers/outdoors/coops';
import { readOutlookMap } from '../providers/outdoors/cpc';
import { readSeaNormals } from '../providers/outdoors/ersst';
import { readBuoyNames, readBuoyReports } from '../providers/outdoors/ndbc';
import { readKp, readScales } from '../providers/outdoors/swpc';
import { readBulletins } from '../providers/outdoors/swpcBulletins';
import { readPoolSeries, readProjects } from '../providers/outdoors/usace';

const withIsoTime = (row: { time: number }) => ({ ...row, time: toIso(row.time) });
const timed = (read: (bytes: Buffer) => { time: number }[]) => (bytes: Buffer) =>
  read(bytes).map(withIsoTime);

export const outdoorCommands = inspectFiles({
  ndbc: {
    prints: 'the reports in an NDBC realtime, yearly or latest_obs file',
    read: timed(readBuoyReports),
  },
  'ndbc-stations': {
    prints: 'the names in NDBC’s activestations.xml',
    read: (bytes) => Object.entries(readBuoyNames(bytes)).map(([id, name]) => ({ id, name })),
  },
  'swpc-kp': { prints: 'the periods of an observed or forecast Kp file', read: timed(readKp) },
  'swpc-scales': {
    prints: 'the storm levels in noaa-scales.json',
    read: (bytes) => withIsoTime(readScales(bytes)),
  },
  'swpc-alerts': {
    prints: 'the last watch, warning or alert on each subject in alerts.json, and when it ends',
    read: (bytes) =>
      readBulletins(bytes).map((each) => ({
        ...each,
        issuedAt: toIso(each.issuedAt),
        until: toIso(each.until),
      })),
  },
  coops: {
    prints: 'a CO-OPS series, such as tide predictions, in the file’s own unit',
    read: timed(readCoopsSeries),
  },
  'coops-stations': {
    prints: 'the stations in CO-OPS’s tidepredstations.json',
    read: readTideStations,
  },
  usace: { prints: 'a Corps of Engineers series, in m, m³ or m³/s', read: timed(readPoolSeries) },
  'usace-projects': { prints: 'the projects in the Corps of Engineers’ list', read: readProjects },
  ersst: {
    prints: 'the monthly normals of each sea cell in the ERSST climatology',
    read: readSeaNormals,
  },
  cpc: {
    prints: 'the areas of a CPC three-month outlook, from its map service',
    read: readOutlookMap,
  },
});

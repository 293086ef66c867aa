import { floorTo, MINUTE, toIso } from '../../core/clock';
import { destination } from '../../core/geo';
import { roundTo } from '../../core/numbers';
import { pointAt } from '../../core/radar/beam';
import { sitesInRange } from '../../server/radar/sites';
import type { Answer } from '../server/devFeature';
import { TEST_PLACES } from '../testLogin';
import { sampleStormsAt } from './radar/storms';

const REISSUED_EVERY = 30 * MINUTE;

/** Bearing and km from the storm: a fan that opens along its path. */
const CORNERS = [
  [295, 14],
  [35, 42],
  [80, 40],
  [190, 11],
  [295, 14],
] as const;

function warningsAt(issuedAt: number) {
  const sites = TEST_PLACES.flatMap((place) => sitesInRange(place).slice(0, 1));
  const mature = sampleStormsAt(issuedAt).filter(
    (storm) => storm.isSupercell && storm.vigour > 0.9,
  );
  return sites.flatMap((site) =>
    mature.map((storm, index) => {
      const ring = CORNERS.map(([bearing, km]) => destination(pointAt(site, storm), bearing, km));
      const ends = toIso(issuedAt + REISSUED_EVERY + 15 * MINUTE);
      return {
        type: 'Feature',
        geometry: {
          type: 'Polygon',
          coordinates: [ring.map(({ lat, lon }) => [roundTo(lon, 2), roundTo(lat, 2)])],
        },
        properties: {
          id: `urn:sample:${site.id}.${issuedAt}.${index}`,
          event: 'Severe Thunderstorm Warning',
          status: 'Actual',
          messageType: 'Alert',
          sent: toIso(issuedAt),
          expires: ends,
          ends,
          senderName: 'Sample office',
          areaDesc: `Near ${site.name}`,
          description: 'A made-up storm is moving northeast at 20 mph.\n\nHAZARD...Large hail.',
          instruction: 'This is sample weather, so there is nothing to do.',
          parameters: {},
        },
      };
    }),
  );
}

/** A warning ahead of each mature sample supercell, at the radars of the test login's places. */
export const answerWarnings: Answer = ({ url, now, settings }) =>
  url.href.startsWith(`${settings.NWS_URL}/alerts/active`)
    ? Response.json({
        type: 'FeatureCollection',
        features: warningsAt(floorTo(now, REISSUED_EVERY)),
      })
    : undefined;

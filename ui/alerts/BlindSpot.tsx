import { coverageStateAt } from '../../core/alerts/coverage';
import type { Coverage } from '../../core/api/alerts';
import { HOUR } from '../../core/clock';
import { useFormat } from '../../state/preferences';
import { Notice } from '../Notice';

/** Says why no radar sees a place, or all of the air over it. Empty while one does. */
export function BlindSpot({ place, now }: { place: Coverage; now: number }) {
  const { times, units } = useFormat();
  const { placeName, radar } = place;
  switch (coverageStateAt(place, now)) {
    case 'watching':
      return radar?.hiddenBelowM ? (
        <Notice icon="eye-off" title="Mountains block the radar">
          Over {placeName} it sees nothing in the lowest{' '}
          {units.text('height', radar.hiddenBelowM).replace(' ', '\u00a0')}, so it can miss storms
          there.
        </Notice>
      ) : null;
    case 'starting':
      return (
        <Notice kind="info" icon="hourglass" title={`Not watching ${placeName} yet`}>
          Waiting for a first scan from the {radar?.name} radar.
        </Notice>
      );
    case 'outOfRange':
      return (
        <Notice icon="eye-off" title="Alerts are not covered here">
          {placeName} is out of range of the US radar network, so Skyweft can’t see storms there.
        </Notice>
      );
    case 'silent': {
      const at = radar?.scannedAt;
      const write = at && now - Date.parse(at) > 12 * HOUR ? times.dateClock : times.clock;
      return (
        <Notice
          kind="danger"
          icon="eye-off"
          title={`Alerts unavailable${at ? ` since ${write(at)}` : ''}`}
        >
          No radar data is arriving for {placeName}. There may be storms that Skyweft can’t see.
        </Notice>
      );
    }
  }
}

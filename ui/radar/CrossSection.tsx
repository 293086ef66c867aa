import { useEffect, useEffectEvent, useState } from 'react';
import { bearingDeg, destination, distanceKm } from '../../core/geo';
import { modulo } from '../../core/numbers';
import { VOLUME_TOP_KM } from '../../core/radar/tileWindow';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import type { Aim } from '../map/camera';
import { MapLine } from '../map/MapLine';
import { MapMarker } from '../map/MapMarker';
import { MapNotice } from '../map/MapNotice';
import { MapText } from '../map/MapText';
import { useMap } from '../map/useMap';
import { altitudeText } from './readings';
import { measure, type Section } from './section';
import { SECTION_RULE_KM } from './shaders/curtain';

const SHORTEST_KM = 2;
const RULES_KM = Array.from(
  { length: VOLUME_TOP_KM / SECTION_RULE_KM },
  (_, i) => (i + 1) * SECTION_RULE_KM,
);

/** Square on to a section, with its start on the left. */
function facing(section: Section): Aim {
  const { middle, lengthKm, headingDeg } = measure(section);
  const spanKm = Math.max(36, 1.25 * lengthKm);
  const across = headingDeg - 90;
  // Aimed at ground beyond the face, which brings the face's middle to the middle of the map.
  return {
    center: destination(middle, across, 28),
    spanKm: spanKm + 12,
    bearingDeg: across,
    pitchDeg: 72,
  };
}

/** Takes the next drag as the line of a cross-section, then turns the camera to face it. */
export function SectionPen({ onDrawn }: { onDrawn(section: Section): void }) {
  const map = useMap();
  const { colors } = useTheme();
  const [draft, setDraft] = useState<Section | null>(null);
  const finish = useEffectEvent(onDrawn);

  useEffect(() => {
    map.flyTo({ pitchDeg: 0 });
    map.store.setState({
      onDraw(from, to, isDone) {
        setDraft(isDone ? null : { from, to });
        if (!isDone || distanceKm(from, to) < SHORTEST_KM) return;
        const runsRight = modulo(bearingDeg(from, to) - map.view.camera.bearingDeg, 360) < 180;
        const section = runsRight ? { from, to } : { from: to, to: from };
        finish(section);
        map.flyTo(facing(section));
      },
    });
    return () => map.store.setState({ onDraw: null });
  }, [map]);

  return (
    <>
      <MapNotice icon="pencil" title="Drag a line across a storm" />
      {draft && <MapLine points={[draft.from, draft.to]} color={colors.strong} width={3} />}
    </>
  );
}

export function SectionScale({ section: { from, to } }: { section: Section }) {
  const { colors } = useTheme();
  const { units } = useFormat();
  return (
    <>
      <MapLine points={[from, to]} color={colors.strong} />
      {RULES_KM.map((heightKm) => (
        <MapMarker key={heightKm} at={{ ...to, heightKm }}>
          <MapText text={altitudeText(heightKm, units)} />
        </MapMarker>
      ))}
    </>
  );
}

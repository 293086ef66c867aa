import type { Preset } from '../../core/api/query';
import { useActivePlace } from '../../state/places';
import { commandOf, usePresets } from '../../state/terminal/presets';
import { useLiveResult } from '../../state/terminal/results';
import { Card, CardTitle } from '../Card';
import { ResultChart } from '../terminal/ResultChart';
import { ResultState } from '../terminal/ResultState';
import { ResultSummary } from '../terminal/ResultSummary';
import { ResultTable } from '../terminal/ResultTable';
import { ResultNotices, ResultSources, suitsChart } from '../terminal/ResultView';
import { useRunInTerminal } from '../terminal/useRunInTerminal';

const MOST_ROWS = 5;

function Pinned({ preset, placeId }: { preset: Preset; placeId: string }) {
  const run = useRunInTerminal();
  return (
    <Card testID="pinned-preset" className="gap-3.5">
      <CardTitle
        icon="pin"
        title={preset.name}
        link={{ label: 'Open', onPress: () => run(commandOf(preset)) }}
      />
      <ResultState {...useLiveResult(preset.text, placeId)}>
        {(result) => (
          <>
            <ResultSummary brief result={result} />
            {suitsChart(result, MOST_ROWS) ? (
              <ResultChart result={result} />
            ) : (
              result.rows.length > 0 && <ResultTable result={result} limit={MOST_ROWS} />
            )}
            <ResultNotices result={result} />
            <ResultSources result={result} />
          </>
        )}
      </ResultState>
    </Card>
  );
}

/** The home screen's card. It takes no room until a preset is pinned. */
export function PinnedPresetCard() {
  const place = useActivePlace();
  const preset = usePresets().data?.find(({ pinned }) => pinned);
  return preset && place ? <Pinned preset={preset} placeId={place.id} /> : null;
}

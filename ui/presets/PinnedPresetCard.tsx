import { router } from 'expo-router';
import type { Preset } from '../../core/api/query';
import { parseQuery } from '../../core/query/parse';
import { useActivePlace } from '../../state/places';
import { useDraft } from '../../state/terminal/entries';
import { commandOf, usePresets } from '../../state/terminal/presets';
import { useLiveResult } from '../../state/terminal/results';
import { useStandingTranslation } from '../../state/translate/translation';
import { Card, CardTitle } from '../Card';
import { ResultChart } from '../terminal/ResultChart';
import { ResultState } from '../terminal/ResultState';
import { ResultSummary } from '../terminal/ResultSummary';
import { ResultTable } from '../terminal/ResultTable';
import { ResultNotices, ResultSources, suitsChart } from '../terminal/ResultView';
import { useRunInTerminal } from '../terminal/useRunInTerminal';
import { Text } from '../Text';
import { TranslatedQuery } from '../translate/TranslatedQuery';
import { TranslationState } from '../translate/TranslationState';

const MOST_ROWS = 5;

interface Asked {
  text: string;
  placeId: string;
}

function LiveQuery({ text, placeId }: Asked) {
  return (
    <ResultState {...useLiveResult(text, placeId)}>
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
  );
}

function editInTerminal(text: string) {
  useDraft.setState({ text, mode: 'dsl' });
  router.navigate('/terminal');
}

function LiveQuestion({ text, placeId }: Asked) {
  const attempt = useStandingTranslation(text);
  if (!attempt.data) return <TranslationState attempt={attempt} />;
  const { query } = attempt.data;
  const { problem } = parseQuery(query);
  return (
    <>
      <TranslatedQuery
        translation={attempt.data}
        marked={problem}
        onEdit={() => editInTerminal(query)}
      />
      {problem ? (
        <Text tone="danger">{problem.message}</Text>
      ) : (
        <LiveQuery text={query} placeId={placeId} />
      )}
    </>
  );
}

function Pinned({ preset, placeId }: { preset: Preset; placeId: string }) {
  const run = useRunInTerminal();
  const Answer = preset.mode === 'dsl' ? LiveQuery : LiveQuestion;
  return (
    <Card testID="pinned-preset" className="gap-3.5">
      <CardTitle
        icon="pin"
        title={preset.name}
        link={{ label: 'Open', onPress: () => run(commandOf(preset)) }}
      />
      <Answer text={preset.text} placeId={placeId} />
    </Card>
  );
}

/** The home screen's card. It takes no room until a preset is pinned. */
export function PinnedPresetCard() {
  const place = useActivePlace();
  const preset = usePresets().data?.find(({ pinned }) => pinned);
  return preset && place ? <Pinned preset={preset} placeId={place.id} /> : null;
}

import type { Confidence } from '../../../core/api/forecast';
import { modelLabel, MODELS } from '../../../core/weather';
import type { Palette } from '../../../theme/colors';
import type { Series } from '../../charts/LineChart';

const STROKES = [
  { tone: 'low', dash: [7, 3] },
  { tone: 'high', dash: [2, 2] },
  { tone: 'observed', dash: [12, 3] },
  { tone: 'violet', dash: [4, 4] },
  { tone: 'precip-band', dash: [4, 1.5] },
  { tone: 'ink', dash: [1.5, 4] },
  { tone: 'outline', dash: [8, 7] },
] as const;

/** Each model's own values. A model keeps its colour and dash at every place. */
export function modelLines(
  { models, hours }: Confidence,
  colors: Palette,
): (Series & { model: string })[] {
  return models
    .map(({ model }, position) => {
      const known = MODELS.findIndex((id) => id === model);
      const { tone, dash } = STROKES[(known < 0 ? position : known) % STROKES.length] ?? STROKES[0];
      const values = hours.map(({ terms }) => terms.find((term) => term.model === model)?.raw);
      return { model, label: modelLabel(model), values, color: colors[tone], dash };
    })
    .filter(({ values }) => values.some((value) => value !== undefined));
}

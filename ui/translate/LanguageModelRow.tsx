import type { ModelStatus } from '../../core/services/translator';
import { useModelStatus } from '../../state/translate/modelStatus';
import { Row } from '../Group';
import { opens } from '../navigation';

export const STATE_LABELS: Record<ModelStatus['state'], string> = {
  absent: 'Not downloaded',
  downloading: 'Downloading',
  paused: 'Paused',
  damaged: 'Damaged',
  ready: 'Ready',
};

export function LanguageModelRow() {
  const status = useModelStatus();
  return (
    <Row
      icon="chatbubble"
      label="Language model"
      value={status && STATE_LABELS[status.state]}
      {...opens('/language-model')}
    />
  );
}

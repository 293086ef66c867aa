import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { isOffline } from '../../core/api/client';
import type { LanguageModel } from '../../core/api/translate';
import type { ModelStatus, Translator } from '../../core/services/translator';
import { formatNumber } from '../../core/units';
import { showError } from '../../state/toast';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { confirm } from '../Confirm';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { STATE_LABELS } from './LanguageModelRow';

const TONES = {
  downloading: 'link',
  paused: 'caution',
  damaged: 'danger',
  ready: 'observed',
} as const;

const sizeOf = (bytes: number) =>
  bytes < 1e9 ? `${formatNumber(bytes / 1e6)} MB` : `${formatNumber(bytes / 1e9, 2)} GB`;

interface Props {
  translator: Translator;
  status: ModelStatus;
  /** The one on the device, or else the one on offer. */
  model: LanguageModel;
  /** On offer, if it is another. */
  newer?: LanguageModel;
}

export function ModelCard({ translator, status, model, newer }: Props) {
  const { state } = status;
  const {
    mutate: download,
    error,
    isPending,
    reset,
  } = useMutation({ mutationFn: translator.download });
  const action = newer
    ? `Update (${sizeOf(newer.bytes)})`
    : {
        absent: `Download ${sizeOf(model.bytes)}`,
        paused: 'Resume',
        damaged: 'Repair',
        downloading: null,
        ready: null,
      }[state];

  async function remove() {
    const message = 'Questions will be translated by our server again.';
    if (
      !(await confirm({ title: 'Delete the model?', message, action: 'Delete', destructive: true }))
    )
      return;
    reset();
    await translator.remove().catch(showError);
  }

  return (
    <Card className="gap-4 p-5">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="value">{model.name}</Text>
          <Text variant="note">
            {sizeOf(model.bytes)} · {model.licence}
          </Text>
        </View>
        {state !== 'absent' && <Badge label={STATE_LABELS[state]} tone={TONES[state]} />}
      </View>
      {(status.state === 'downloading' || status.state === 'paused') && (
        <View className="gap-2">
          <ProgressBar label="Download" progress={status.bytesHeld / model.bytes} />
          <Text variant="note">
            {sizeOf(status.bytesHeld)} of {sizeOf(model.bytes)}
            {state === 'downloading' && '. Keep Skyweft open until it is done.'}
          </Text>
        </View>
      )}
      {state === 'ready' && (
        <Text variant="note">Checksum verified: SHA-256 {model.sha256.slice(0, 16)}…</Text>
      )}
      {state === 'damaged' && (
        <Notice>
          The file no longer matches its checksum, so it isn’t used. A repair fetches only the
          damaged parts.
        </Notice>
      )}
      {error && (
        <Notice kind="danger" title={isOffline(error) ? 'No connection' : 'The download stopped'}>
          {isOffline(error)
            ? 'What has arrived is kept. Go on when you are back online.'
            : error.message}
        </Notice>
      )}
      <View className="gap-2">
        {state === 'downloading' ? (
          <Button kind="outline" icon="pause" label="Pause" onPress={translator.pause} />
        ) : (
          action && <Button icon="download" label={action} busy={isPending} onPress={download} />
        )}
        {state === 'absent' && (
          <Text variant="note" className="text-center">
            Best on Wi-Fi. You can pause and resume.
          </Text>
        )}
        {state !== 'absent' && state !== 'downloading' && (
          <Button kind="danger" icon="trash" label="Delete model" onPress={remove} />
        )}
      </View>
    </Card>
  );
}

import { isOffline } from '../../core/api/client';
import { useModelStatus } from '../../state/translate/modelStatus';
import { isDeclined } from '../../state/translate/translation';
import { EmptyState, LoadingState } from '../States';

interface Props {
  attempt: { error: Error | null; refetch(): unknown };
  onReword?(): void;
}

/** Why a question has no query yet. */
export function TranslationState({ attempt: { error, refetch }, onReword }: Props) {
  const canRunModel = useModelStatus() !== undefined;
  const retry = { label: 'Try again', onPress: () => refetch() };
  if (!error) return <LoadingState bare message="Translating…" />;
  if (isDeclined(error)) {
    const reword = onReword && { label: 'Reword it', onPress: onReword };
    return (
      <EmptyState
        bare
        icon="help"
        title="No answer to that one"
        message={error.message}
        action={reword}
      />
    );
  }
  if (!isOffline(error))
    return (
      <EmptyState
        bare
        icon="alert-circle"
        title="That wasn’t translated"
        message={error.message}
        action={retry}
      />
    );
  const advice = canRunModel
    ? ' With the language model from Settings, questions are translated on this device.'
    : '';
  return (
    <EmptyState
      bare
      icon="cloud-offline"
      title="Translation unavailable offline"
      message={`Nothing was run.${advice}`}
      action={retry}
    />
  );
}

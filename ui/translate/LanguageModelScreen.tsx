import { getLanguageModel } from '../../core/api/translate';
import type { ModelStatus, Translator } from '../../core/services/translator';
import { useServices } from '../../state/services';
import { useModelStatus } from '../../state/translate/modelStatus';
import { useEndpoint } from '../../state/useEndpoint';
import { Point } from '../account/Point';
import { Card, CardTitle } from '../Card';
import { Page } from '../Page';
import { EmptyState, QueryState } from '../States';
import { ModelCard } from './ModelCard';

const SERVER_TRANSLATES = 'Questions still work: our server translates them.';

function Download({ translator, status }: { translator: Translator; status: ModelStatus }) {
  const offer = useEndpoint(getLanguageModel, {}, { staleTime: 0 });
  if (status.state !== 'absent') {
    const offered = offer.data?.model ?? status.model;
    const newer = offered.sha256 === status.model.sha256 ? undefined : offered;
    return <ModelCard translator={translator} status={status} model={status.model} newer={newer} />;
  }
  return (
    <QueryState query={offer} loading="Looking for a model…">
      {({ model }) =>
        model ? (
          <ModelCard translator={translator} status={status} model={model} />
        ) : (
          <EmptyState icon="cloud" title="No model is on offer yet" message={SERVER_TRANSLATES} />
        )
      }
    </QueryState>
  );
}

export function LanguageModelScreen() {
  const { translator } = useServices();
  const status = useModelStatus();
  return (
    <Page title="Language model">
      {translator && status ? (
        <Download translator={translator} status={status} />
      ) : (
        <EmptyState
          icon="phone-portrait"
          title="The model needs the phone app"
          message={SERVER_TRANSLATES}
        />
      )}
      <Card className="gap-4 p-5">
        <CardTitle title="With the model" />
        <Point icon="lock-closed" title="Your words stay here">
          The Terminal translates your question on this device. Only the query is sent, unless the
          model can’t run.
        </Point>
        <Point icon="chatbubbles" title="Answers are explained">
          The model puts a result into words. Skyweft checks its numbers against the data before you
          see them.
        </Point>
      </Card>
    </Page>
  );
}

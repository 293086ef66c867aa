import { Page } from '../ui/Page';
import { EmptyState } from '../ui/States';

export default function NotFoundRoute() {
  return (
    <Page title="Not found">
      <EmptyState icon="compass" title="That link leads nowhere" message="Go back to carry on." />
    </Page>
  );
}

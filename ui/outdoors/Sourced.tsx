import type { ReactNode } from 'react';
import { isOffline } from '../../core/api/client';
import type { Part } from '../../core/api/outdoors/tab';
import { formatAge } from '../../core/localTime';
import { useOnline } from '../../state/connection';
import type { TabQuery } from '../../state/outdoors/useTab';
import { useFormat } from '../../state/preferences';
import { useNow } from '../../state/useNow';
import { Notice } from '../Notice';
import { EmptyState, LoadingState, QueryState } from '../States';
import { Text } from '../Text';

export function useAge(): (time: string) => string {
  const now = useNow();
  return (time) => formatAge(now - Date.parse(time));
}

function SavedNotice({ madeAt, error }: { madeAt: string; error: Error | null }) {
  const { times } = useFormat();
  const ageOf = useAge();
  const offline = !useOnline() || isOffline(error);
  if (!offline && !error) return null;
  return (
    <Notice
      icon={offline ? 'cloud-offline' : 'time'}
      title={offline ? 'No connection' : 'Couldn’t refresh'}
    >
      This is your saved copy, updated at {times.dateClock(madeAt)} ({ageOf(madeAt)}).
    </Notice>
  );
}

/** A tab's content, led by a notice while it is only the saved copy. */
export function TabState<Reply extends { madeAt: string }>(props: {
  query: TabQuery<Reply>;
  children(reply: Reply): ReactNode;
}) {
  return (
    <QueryState query={props.query}>
      {(reply) => (
        <>
          <SavedNotice madeAt={reply.madeAt} error={props.query.error} />
          {props.children(reply)}
        </>
      )}
    </QueryState>
  );
}

interface SourceProps<Data = unknown> {
  part: Part<Data>;
  /** The agency. */
  source: string;
}

/** Names a part's source and age. The children are a sentence that goes before. */
export function SourceNote({
  part: { fetchedAt, state },
  source,
  children,
}: SourceProps & { children?: ReactNode }) {
  const ageOf = useAge();
  return (
    <Text variant="note">
      {children}
      {children ? ' ' : ''}
      {source}
      {fetchedAt && `, fetched ${ageOf(fetchedAt)}`}.
      {state === 'failed' && (
        <Text variant="note" tone="caution">
          {' '}
          It isn’t answering now, so this is the last that we have.
        </Text>
      )}
    </Text>
  );
}

interface PartProps<Data> extends SourceProps<Data> {
  /** Shown where the source has nothing for the place. */
  none?: ReactNode;
  bare?: boolean;
  children(data: Data): ReactNode;
}

/** Shows a part's data whenever there is any. Otherwise it says why there is none. */
export function PartState<Data>({
  part: { data, state },
  source,
  none = null,
  bare,
  children,
}: PartProps<Data>) {
  const online = useOnline();
  if (data !== null) return children(data);
  if (state === 'current') return none;
  if (!online)
    return (
      <EmptyState
        bare={bare}
        icon="cloud-offline"
        title="Not saved yet"
        message="This will load when you are back online."
      />
    );
  if (state === 'fetching')
    return <LoadingState bare={bare} message={`Fetching from ${source}…`} />;
  return (
    <EmptyState
      bare={bare}
      icon="alert-circle"
      title="No data right now"
      message={`${source} isn’t answering. Skyweft will keep trying.`}
    />
  );
}

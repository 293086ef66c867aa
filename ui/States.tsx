import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { isOffline } from '../core/api/client';
import { useTheme } from '../state/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Framed {
  /** Without a card of its own, for use inside one. */
  bare?: boolean;
}

function StateFrame({ bare, children }: Framed & { children: ReactNode }) {
  const Frame = bare ? View : Card;
  return <Frame className="items-center gap-2 px-6 py-8">{children}</Frame>;
}

export function LoadingState({ message = 'Loading…', bare }: Framed & { message?: string }) {
  const { colors } = useTheme();
  return (
    <StateFrame bare={bare}>
      <ActivityIndicator aria-label={message} color={colors.control} />
      <Text tone="quiet" className="text-center">
        {message}
      </Text>
    </StateFrame>
  );
}

interface EmptyProps extends Framed {
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action, bare }: EmptyProps) {
  return (
    <StateFrame bare={bare}>
      {icon && (
        <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-info-wash">
          <Icon name={icon} size={26} tone="link" />
        </View>
      )}
      <Text variant="value" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button kind="outline" small {...action} className="mt-2" />}
    </StateFrame>
  );
}

export function ErrorState({ error, onRetry, bare }: Framed & { error: Error; onRetry(): void }) {
  const offline = isOffline(error);
  return (
    <EmptyState
      bare={bare}
      icon={offline ? 'cloud-offline' : 'alert-circle'}
      title={offline ? 'No connection' : 'That didn’t load'}
      message={offline ? 'This will load when you are back online.' : error.message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> extends Framed {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  /** The line under the spinner. */
  loading?: string;
  /** Shown in place of an empty list. */
  empty?: EmptyProps;
  children(data: Data): ReactNode;
}

/** Shows a query's data whenever there is any, even old. Otherwise it says why there is none. */
export function QueryState<Data>({ query, loading, empty, bare, children }: QueryStateProps<Data>) {
  const { data, error } = query;
  if (data === undefined) {
    return error ? (
      <ErrorState bare={bare} error={error} onRetry={() => query.refetch()} />
    ) : (
      <LoadingState bare={bare} message={loading} />
    );
  }
  if (empty && Array.isArray(data) && !data.length) return <EmptyState bare={bare} {...empty} />;
  return children(data);
}

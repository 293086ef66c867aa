import type { ErrorBoundaryProps } from 'expo-router';
import { EmptyState } from '../States';
import { ThemeScope } from '../ThemeScope';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeScope className="flex-1 justify-center bg-page">
      <EmptyState
        bare
        icon="alert-circle"
        title="This screen ran into a problem"
        message="Your places and settings are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </ThemeScope>
  );
}

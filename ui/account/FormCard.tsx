import type { ReactNode } from 'react';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';

interface Props {
  form: { busy: boolean; failure?: string; submit(): void };
  /** The verb on the button. */
  action: string;
  destructive?: boolean;
  children: ReactNode;
}

export function FormCard({ form, action, destructive, children }: Props) {
  return (
    <Card className="gap-4 p-5">
      {children}
      {form.failure ? <Notice kind="danger">{form.failure}</Notice> : null}
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={action}
        busy={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  addPreset,
  changePreset,
  listPresets,
  presetDraftSchema,
  type Preset,
} from '../../core/api/query';
import { parseQuery } from '../../core/query/parse';
import { showToast } from '../../state/toast';
import { useEndpointMutation } from '../../state/useEndpoint';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { FormField } from '../TextField';

const formSchema = presetDraftSchema
  .omit({ pinned: true })
  .superRefine(({ text, mode }, context) => {
    const problem = mode === 'dsl' && parseQuery(text).problem;
    if (problem) context.addIssue({ code: 'custom', path: ['text'], message: problem.message });
  });

interface Props {
  /** Without an id, it is saved as a new one. */
  preset: Pick<Preset, 'name' | 'text' | 'mode'> & { id?: string };
  nameOnly?: boolean;
  onClose(): void;
}

export function PresetForm({ preset: { id, name, text, mode }, nameOnly, onClose }: Props) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, text, mode },
  });
  const options = {
    invalidates: [listPresets],
    // A toast would lie under the dialog.
    onError: ({ message }: Error) => setError('root', { message }),
    onSuccess(saved: Preset) {
      onClose();
      if (!id) showToast(`Saved “${saved.name}”`);
    },
  };
  const adding = useEndpointMutation(addPreset, options);
  const changing = useEndpointMutation(changePreset, options);
  const save = handleSubmit((body) =>
    id ? changing.mutate({ params: { id }, body }) : adding.mutate({ body }),
  );

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={nameOnly || !id}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {!nameOnly && (
        <FormField
          control={control}
          name="text"
          label={mode === 'dsl' ? 'Query' : 'Question'}
          mono={mode === 'dsl'}
          multiline
          autoCapitalize="none"
          autoCorrect={mode !== 'dsl'}
        />
      )}
      {formState.errors.root && (
        <Notice kind="danger" title="Not saved">
          {formState.errors.root.message}
        </Notice>
      )}
      <View className="gap-1">
        <Button label="Save" busy={adding.isPending || changing.isPending} onPress={save} />
        <Button kind="link" label="Cancel" onPress={onClose} />
      </View>
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  addPreset,
  changePreset,
  listPresets,
  presetDraftSchema,
  type Preset,
} from '../../core/api/query';
import { parseQuery } from '../../core/query/parse';
import { LONGEST_QUESTION } from '../../core/translate/question';
import { showToast } from '../../state/toast';
import { useEndpointMutation } from '../../state/useEndpoint';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { FormField } from '../TextField';
import { ModeToggle } from '../translate/ModeToggle';

const formSchema = presetDraftSchema
  .omit({ pinned: true })
  .superRefine(({ text, mode }, context) => {
    const message =
      mode === 'dsl'
        ? parseQuery(text).problem?.message
        : text.length > LONGEST_QUESTION && `Use at most ${LONGEST_QUESTION} characters.`;
    if (message) context.addIssue({ code: 'custom', path: ['text'], message });
  });

interface Props {
  /** Without an id, it is saved as a new one. */
  preset: Pick<Preset, 'name' | 'text' | 'mode'> & { id?: string };
  nameOnly?: boolean;
  onClose(): void;
}

export function PresetForm({ preset: { id, ...preset }, nameOnly, onClose }: Props) {
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: preset.name, text: preset.text, mode: preset.mode },
  });
  const mode = useWatch({ control, name: 'mode' });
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
      {!nameOnly && <ModeToggle value={mode} onChange={(chosen) => setValue('mode', chosen)} />}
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

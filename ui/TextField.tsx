import { useState, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../state/theme';
import { IconButton } from './Button';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  mono?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hint, error, mono, secureTextEntry, onFocus, onBlur, ...input } = props;
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const border = error ? 'border-danger' : focused ? 'border-control' : 'border-outline';
  return (
    <View className="gap-1.5">
      <Text variant="control" aria-hidden>
        {label}
      </Text>
      <View className={`flex-row items-center rounded-input border-[1.5px] ${border}`}>
        <TextInput
          maxFontSizeMultiplier={1.5}
          aria-label={label}
          placeholderTextColor={colors.quiet}
          secureTextEntry={secureTextEntry && !revealed}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-4 py-3.5 text-[16px] text-strong web:outline-none ${mono ? 'font-mono' : 'font-normal'} ${input.multiline ? 'min-h-28' : ''}`}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            kind="plain"
            tone="quiet"
            icon={revealed ? 'eye-off' : 'eye'}
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="note" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="note">{hint}</Text>
      ) : null}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A text field whose value and error live in a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...rest
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...rest}
    />
  );
}

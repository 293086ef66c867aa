import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import type { QueryResult } from '../../core/api/query';
import { plainWords } from '../../core/foldName';
import { exportResult } from '../../core/query/export';
import { FORMATS, type Format } from '../../core/query/language';
import { useFormat } from '../../state/preferences';
import { saveFile } from '../../state/saveFile';
import type { Command } from '../../state/terminal/entries';
import { showError, showToast } from '../../state/toast';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Icon, type IconName } from '../Icon';
import { PresetForm } from '../presets/PresetForm';
import { Text } from '../Text';

const MIME_TYPES: Record<Format, string> = { csv: 'text/csv', json: 'application/json' };

function Action({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-[52px] flex-1 items-center justify-center gap-1 rounded-panel active:bg-line"
    >
      <Icon name={icon} tone="link" />
      <Text variant="unit" tone="link" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function ResultActions({ result, command }: { result: QueryResult; command: Command }) {
  const { units } = useFormat();
  const [asking, setAsking] = useState<'format' | 'name' | null>(null);
  const close = () => setAsking(null);

  async function copy(format: Format) {
    if (!(await setStringAsync(exportResult(result, format, units))))
      throw new Error('The clipboard refused the text. Share it as a file instead.');
    showToast(`Copied as ${format.toUpperCase()}`);
  }

  const share = (format: Format) => {
    const name = [
      'skyweft',
      ...plainWords(result.place).slice(0, 4),
      result.rows[0]?.[0].slice(0, 10),
    ]
      .filter(Boolean)
      .join('-');
    // The dialog stays until the sheet is done: iOS drops a sheet whose presenter is closing.
    saveFile(`${name}.${format}`, exportResult(result, format, units), MIME_TYPES[format])
      .catch(showError)
      .finally(close);
  };

  return (
    <View className="-mx-2 -mb-2 flex-row">
      {(result.format === 'json' ? [...FORMATS].reverse() : FORMATS).map((format) => (
        <Action
          key={format}
          icon={format === 'csv' ? 'copy' : 'code-slash'}
          label={`Copy ${format.toUpperCase()}`}
          onPress={() => copy(format).catch(showError)}
        />
      ))}
      <Action
        icon="share"
        label="Share file"
        onPress={() => (result.format ? share(result.format) : setAsking('format'))}
      />
      <Action icon="bookmark" label="Save preset" onPress={() => setAsking('name')} />

      {asking === 'name' && (
        <Dialog title="Save as a preset" onClose={close}>
          <PresetForm
            preset={{ name: '', text: command.text, mode: command.mode }}
            onClose={close}
          />
        </Dialog>
      )}
      {asking === 'format' && (
        <Dialog title="Save or share a file" onClose={close}>
          <View className="gap-2">
            <Button kind="outline" label="CSV, for spreadsheets" onPress={() => share('csv')} />
            <Button kind="outline" label="JSON, for programs" onPress={() => share('json')} />
            <Button kind="link" label="Cancel" onPress={close} />
          </View>
        </Dialog>
      )}
    </View>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Preset } from '../../core/api/query';
import { formatAge } from '../../core/localTime';
import { commandOf, usePresets } from '../../state/terminal/presets';
import { useNow } from '../../state/useNow';
import { GUTTER } from '../../theme/metrics';
import { IconButton } from '../Button';
import { Dialog } from '../Dialog';
import { Page } from '../Page';
import { QueryState } from '../States';
import { CommandRow } from '../terminal/CommandRow';
import { useRunInTerminal } from '../terminal/useRunInTerminal';
import { PresetForm } from './PresetForm';
import { PresetMenu } from './PresetMenu';

function PresetList({ presets, onMenu }: { presets: Preset[]; onMenu(preset: Preset): void }) {
  const safe = useSafeAreaInsets();
  const now = useNow();
  const run = useRunInTerminal();
  const noteOf = ({ pinned, lastRunAt }: Preset) =>
    [pinned && 'Pinned to Forecast', lastRunAt && `Run ${formatAge(now - Date.parse(lastRunAt))}`]
      .filter(Boolean)
      .join(' · ');
  return (
    <FlashList
      data={presets}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingBottom: safe.bottom + GUTTER }}
      showsVerticalScrollIndicator={false}
      renderItem={({ item: preset, index }) => (
        <View
          className={`overflow-hidden bg-card ${index ? 'border-t border-line' : 'rounded-t-card'} ${index === presets.length - 1 ? 'rounded-b-card' : ''}`}
        >
          <CommandRow
            title={preset.name}
            command={preset}
            note={noteOf(preset)}
            onPress={() => run(commandOf(preset))}
          >
            <IconButton
              kind="plain"
              tone="quiet"
              icon="ellipsis-horizontal"
              label={`Options for ${preset.name}`}
              className="mr-2"
              onPress={() => onMenu(preset)}
            />
          </CommandRow>
        </View>
      )}
    />
  );
}

export function PresetsScreen() {
  const [chosen, setChosen] = useState<Preset | 'new' | null>(null);
  const add = { label: 'New preset', onPress: () => setChosen('new') };
  const close = () => setChosen(null);
  const empty = {
    icon: 'bookmark',
    title: 'No presets yet',
    message: 'Save a query to run it again with one tap, or to pin it to your forecast.',
    action: add,
  } as const;
  return (
    <Page scroll={false} title="Presets" action={<IconButton icon="add" {...add} />}>
      <View className="flex-1 px-4 pt-3.5">
        <QueryState query={usePresets()} loading="Loading your presets…" empty={empty}>
          {(presets) => <PresetList presets={presets} onMenu={setChosen} />}
        </QueryState>
      </View>
      {chosen === 'new' ? (
        <Dialog title="New preset" onClose={close}>
          <PresetForm preset={{ name: '', text: '', mode: 'dsl' }} onClose={close} />
        </Dialog>
      ) : (
        chosen && <PresetMenu preset={chosen} onClose={close} />
      )}
    </Page>
  );
}

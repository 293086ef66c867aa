import { Group, Row } from '../Group';
import { Page } from '../Page';
import { Text } from '../Text';
import { CREDITS } from './credits';

export function CreditsScreen() {
  return (
    <Page title="Data credits">
      <Text className="px-1">
        Skyweft blends, filters and resamples the data below, so what you see is not the original.
        None of these sources endorses Skyweft.
      </Text>
      {Object.entries(CREDITS).map(([topic, sources]) => (
        <Group key={topic} title={topic}>
          {sources.map(([name, use]) => (
            <Row key={name} label={name} hint={use} />
          ))}
        </Group>
      ))}
      <Text variant="note" className="px-1">
        CC BY 4.0: creativecommons.org/licenses/by/4.0
      </Text>
    </Page>
  );
}

import type { Frost } from '../../../core/api/outdoors/history';
import { useFormat } from '../../../state/preferences';
import { Card, CardTitle } from '../../Card';
import { Text } from '../../Text';
import { Table } from '../Table';

const ROWS = [
  ['usual', 'Usually'],
  ['early', 'An early year'],
  ['late', 'A late year'],
] as const;

function headline({ winters, wintersWithFrost, season }: Frost): string {
  if (season) return `About ${season.frostFreeDays} frost-free days`;
  if (!wintersWithFrost) return 'No frost here';
  return wintersWithFrost < winters / 2 ? 'Frost is rare here' : 'Frost can come in any month';
}

export function FrostCard({ frost }: { frost: Frost }) {
  const { units, times } = useFormat();
  const edges = frost.season && [frost.season.last, frost.season.first];
  return (
    <Card testID="frost" className="gap-3">
      <CardTitle title="Frost" icon="snow" />
      <Text variant="figure">{headline(frost)}</Text>
      {edges && (
        <Table
          heads={['Last frost', 'First frost']}
          rows={[
            ...ROWS.map(([key, label]) => ({
              label,
              cells: edges.map((edge) => times.date(edge[key])),
            })),
            { label: 'Most recent', cells: edges.map(({ latest }) => times.fullDate(latest)) },
          ]}
        />
      )}
      <Text variant="note">
        The low reached {units.text('temperature', 0)} in {frost.wintersWithFrost} of the last{' '}
        {frost.winters} winters on record.
        {edges &&
          ' One year in ten is earlier than an early year, and one in ten later than a late one.'}
      </Text>
    </Card>
  );
}

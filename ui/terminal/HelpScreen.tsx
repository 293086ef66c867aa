import { View } from 'react-native';
import {
  BANDS,
  CLAUSES,
  DATE_WORDS,
  MODEL_SUFFIXES,
  OFFSET_UNITS,
  OPERATORS,
  QUERY_FIELDS,
  RECORD_START,
  STATS,
} from '../../core/query/language';
import { listOf } from '../../core/query/problem';
import { Card } from '../Card';
import { Group } from '../Group';
import { Page } from '../Page';
import { useStacked } from '../room';
import { Text } from '../Text';
import { CommandText } from './CommandText';
import { Examples } from './Examples';
import { useRunInTerminal } from './useRunInTerminal';

const DAY_STATS = { max: 'highest', min: 'lowest', mean: 'mean', sum: 'total' };

const SECTIONS: { title: string; note?: string; rows: string[][] }[] = [
  {
    title: 'Clauses',
    note: `Compare with ${listOf(Object.keys(OPERATORS))}, and join tests with “and”. A number without a unit is in your own units.`,
    rows: Object.values(CLAUSES).map(({ example, help }) => [example, help]),
  },
  {
    title: 'Fields',
    rows: Object.entries(QUERY_FIELDS).map(([name, { label, stat }]) => [
      name,
      `${label}: a day’s ${DAY_STATS[stat]}`,
    ]),
  },
  {
    title: 'Suffixes',
    note: 'A suffix follows a field, as in temp.max or temp.max.gfs.',
    rows: [
      ...Object.entries({ ...STATS, ...BANDS }).map(([name, help]) => [`.${name}`, help]),
      [MODEL_SUFFIXES.map((name) => `.${name}`).join(' '), 'One model’s own forecast'],
    ],
  },
  {
    title: 'Dates',
    rows: [
      ['2024-01-07', 'A day. 2024-01 is a month, and 2024 a year'],
      [
        '-7d +3d',
        `From today, in ${listOf(Object.entries(OFFSET_UNITS).map(([unit, name]) => `${name} (${unit})`))}`,
      ],
      [RECORD_START, 'The first day on record'],
      ['friday', 'The coming Friday, today included'],
      ['last-friday', 'The latest Friday before today'],
      ...Object.entries(DATE_WORDS),
    ],
  },
];

export function HelpScreen() {
  const run = useRunInTerminal();
  const stacked = useStacked();
  return (
    <Page title="Query language">
      <Card className="gap-2">
        <CommandText
          text={(['get', 'at', 'from', 'to'] as const)
            .map((keyword) => `${keyword} ${CLAUSES[keyword].takes}`)
            .join('\n')}
        />
        <Text>
          Only the fields are needed. Without a place you get the one you are viewing, and without
          dates the next 48 hours.
        </Text>
      </Card>
      {SECTIONS.map(({ title, note, rows }) => (
        <Group key={title} title={title} note={note}>
          {rows.map(([words = '', help]) => (
            <View key={words} className="flex-row flex-wrap items-center gap-x-3 px-4 py-2.5">
              <View className={stacked ? 'w-full' : title === 'Clauses' ? 'w-1/2' : 'w-1/3'}>
                <CommandText text={words} />
              </View>
              <Text variant="control" className="flex-1 font-normal">
                {help}
              </Text>
            </View>
          ))}
        </Group>
      ))}
      <Examples mode="dsl" onRun={run} />
    </Page>
  );
}

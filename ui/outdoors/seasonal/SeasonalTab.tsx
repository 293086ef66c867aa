import { useState } from 'react';
import { getSeasonal, type Lean, type Season } from '../../../core/api/outdoors/seasonal';
import type { Part } from '../../../core/api/outdoors/tab';
import {
  chanceOf,
  LEAN_LABELS,
  seasonName,
  seasonWords,
  type OutlookElement,
} from '../../../core/outdoors/seasons';
import { dayOfDate } from '../../../core/query/days';
import { useTab, useToday } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { Card, CardTitle } from '../../Card';
import { Notice } from '../../Notice';
import { EmptyState } from '../../States';
import { Text } from '../../Text';
import { PartState, SourceNote, TabState } from '../Sourced';
import { Stepper } from '../Stepper';
import { Table } from '../Table';
import { CPC, ELEMENT_TITLES, ELEMENTS, LEAN_TONES, NO_OUTLOOK, seasonsAhead } from './leans';
import { OddsCard } from './OddsCard';

/** Issues are four or five weeks apart. */
const LATE_AFTER_DAYS = 38;

function LeanCell({ element, lean }: { element: OutlookElement; lean: Lean }) {
  const { category } = lean;
  return (
    <>
      <Text
        variant="control"
        tone={LEAN_TONES[element][category]}
        className={`text-right ${category === 'equal' ? 'font-normal' : ''}`}
      >
        {LEAN_LABELS[element][category]}
      </Text>
      {category !== 'equal' && <Text variant="tiny">{chanceOf(lean, category)}</Text>}
    </>
  );
}

function Outlooks({ seasons, part }: { seasons: [Season, ...Season[]]; part: Part }) {
  const { times } = useFormat();
  const [index, setIndex] = useState(0);
  const season = seasons[index] ?? seasons[0];
  const ageDays = dayOfDate(useToday()) - dayOfDate(season.issuedOn);
  return (
    <>
      {ageDays > LATE_AFTER_DAYS && (
        <Notice>This outlook is {ageDays} days old. A newer one is due.</Notice>
      )}
      <Stepper
        unit="season"
        isFirst={index === 0}
        isLast={index >= seasons.length - 1}
        onStep={(by) => setIndex(index + by)}
      >
        <Text variant="value">{seasonName(season)}</Text>
      </Stepper>
      {ELEMENTS.map((element) => (
        <OddsCard key={element} element={element} lean={season[element]} />
      ))}
      <Card className="gap-3">
        <CardTitle title="The year ahead" icon="calendar" />
        <Table
          heads={ELEMENTS.map((element) => ELEMENT_TITLES[element])}
          labelWidth={0.7}
          rows={seasons.map((each) => ({
            label: seasonWords(each)[0],
            note: seasonWords(each)[1],
            cells: ELEMENTS.map((element) => (
              <LeanCell key={element} element={element} lean={each[element]} />
            )),
          }))}
        />
        <SourceNote part={part} source={CPC}>
          The odds are of a season landing in the lowest, middle or highest third of 1991–2020, and
          don’t say by how much. Issued {times.fullDate(season.issuedOn)}.
        </SourceNote>
      </Card>
    </>
  );
}

export function SeasonalTab() {
  const today = useToday();
  return (
    <TabState query={useTab(getSeasonal)}>
      {({ seasons }) => (
        <PartState
          part={seasonsAhead(seasons, today)}
          source={CPC}
          none={<EmptyState icon="leaf" title="Not covered here" message={NO_OUTLOOK} />}
        >
          {(ahead) => <Outlooks seasons={ahead} part={seasons} />}
        </PartState>
      )}
    </TabState>
  );
}

import { getSeasonal, type Season } from '../../../core/api/outdoors/seasonal';
import {
  chanceOf,
  LEAN_LABELS,
  seasonName,
  type OutlookElement,
} from '../../../core/outdoors/seasons';
import { useTab, useToday } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { Text } from '../../Text';
import { Figures } from '../Figures';
import { HomeCardFrame } from '../HomeCardFrame';
import { PartState, SourceNote } from '../Sourced';
import { CPC, ELEMENT_TITLES, ELEMENTS, LEAN_TONES, NO_OUTLOOK, seasonsAhead } from './leans';

function leanFigure(season: Season, element: OutlookElement) {
  const { category } = season[element];
  return {
    label: ELEMENT_TITLES[element],
    value: LEAN_LABELS[element][category],
    tone: LEAN_TONES[element][category],
    note:
      category === 'equal' ? 'No lean either way' : `${chanceOf(season[element], category)} chance`,
  };
}

export function SeasonalCard() {
  const { times } = useFormat();
  const today = useToday();
  return (
    <HomeCardFrame tab="seasonal" query={useTab(getSeasonal)}>
      {({ seasons }) => (
        <PartState
          bare
          part={seasonsAhead(seasons, today)}
          source={CPC}
          none={<Text tone="quiet">{NO_OUTLOOK}</Text>}
        >
          {([season]) => (
            <>
              <Text variant="label">
                {seasonName(season)}{' '}
                <Text variant="note">issued {times.date(season.issuedOn)}</Text>
              </Text>
              <Figures figures={ELEMENTS.map((element) => leanFigure(season, element))} />
              <SourceNote part={seasons} source={CPC} />
            </>
          )}
        </PartState>
      )}
    </HomeCardFrame>
  );
}

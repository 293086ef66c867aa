import { getHistory } from '../../../core/api/outdoors/history';
import { useTab } from '../../../state/outdoors/useTab';
import { Text } from '../../Text';
import { HomeCardFrame } from '../HomeCardFrame';
import { PartState, SourceNote } from '../Sourced';
import { NO_RECORD } from './elements';
import { Today } from './Today';

export function HistoryCard() {
  return (
    <HomeCardFrame tab="history" query={useTab(getHistory)}>
      {({ climate: part }) => (
        <PartState bare part={part} source="NOAA" none={<Text tone="quiet">{NO_RECORD}</Text>}>
          {(climate) => (
            <>
              <Today climate={climate} />
              <SourceNote part={part} source="NOAA">
                {climate.station.name}, since {climate.from.slice(0, 4)}.
              </SourceNote>
            </>
          )}
        </PartState>
      )}
    </HomeCardFrame>
  );
}

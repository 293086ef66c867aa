import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { HISTORY_DAYS } from '../../core/alerts/rules';
import { getAlertSettings, getWatch, listAlerts, type StormAlert } from '../../core/api/alerts';
import { useAlerts, useWarnings } from '../../state/alerts/alerts';
import { useSettingsEditor } from '../../state/alerts/settings';
import { invalidate } from '../../state/queryClient';
import { Button } from '../Button';
import { RowLine } from '../Card';
import { useFrameInsets } from '../frameInsets';
import { ScreenFrame, ScreenTitle } from '../ScreenFrame';
import { Text } from '../Text';
import { AlertRow } from './AlertRow';
import { AlertSettings } from './AlertSettings';
import { DeliveryNote } from './DeliveryNote';
import { OfficialWarnings } from './OfficialWarnings';
import { PermissionNotice } from './PermissionNotice';
import { StormBanner } from './StormBanner';
import { WatchedPlaces } from './WatchedPlaces';
import { WatchStatus } from './WatchStatus';

/** More would push the settings out of reach. */
const PAST_SHOWN_AT_FIRST = 3;

interface Item {
  alert: StormAlert;
  /** Set on the first row of a section. */
  heading?: string;
  isLast: boolean;
}

const section = (heading: string, alerts: StormAlert[]): Item[] =>
  alerts.map((alert, i) => ({
    alert,
    heading: i ? undefined : heading,
    isLast: i === alerts.length - 1,
  }));

function renderItem({ item: { alert, heading, isLast } }: { item: Item }) {
  return (
    <View className="column px-4">
      {heading && (
        <Text role="heading" variant="overline" className="px-1 pb-2 pt-[18px]">
          {heading}
        </Text>
      )}
      <View
        className={`overflow-hidden bg-card ${heading ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
      >
        {!heading && <RowLine />}
        <AlertRow alert={alert} />
      </View>
    </View>
  );
}

function AlertList() {
  const { top, bottom } = useFrameInsets();
  const { data: alerts } = useAlerts();
  const warnings = useWarnings();
  const editor = useSettingsEditor();
  const [showsAll, setShowsAll] = useState(false);
  const refresh = useMutation({
    mutationFn: () => invalidate(listAlerts, getWatch, getAlertSettings),
  });

  const active = alerts?.filter(({ state }) => state === 'active') ?? [];
  const past = alerts?.filter(({ state }) => state !== 'active') ?? [];
  const pastShown = showsAll ? past : past.slice(0, PAST_SHOWN_AT_FIRST);

  return (
    <FlashList
      data={[...section('Active', active), ...section('Past', pastShown)]}
      renderItem={renderItem}
      keyExtractor={({ alert }) => alert.id}
      // A new alert must come into view, not be tucked above the rows that are shown.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: top + 14, paddingBottom: bottom + 26 }}
      refreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      progressViewOffset={top}
      ListHeaderComponent={
        <View className="column gap-3.5 px-4">
          <ScreenTitle title="Alerts" subtitle="Hail and rotation, from live radar" />
          <PermissionNotice />
          {active[0] && <StormBanner alert={active[0]} />}
          <WatchStatus />
          <OfficialWarnings title="Official warnings" warnings={warnings} />
        </View>
      }
      ListFooterComponent={
        <View className="column gap-3.5 px-4 pt-3.5">
          {pastShown.length < past.length && (
            <Button
              kind="link"
              label={`Show all ${past.length}`}
              onPress={() => setShowsAll(true)}
            />
          )}
          {alerts?.length === 0 && (
            <Text variant="note" className="px-1">
              Your alerts will be listed here, and kept for {HISTORY_DAYS} days.
            </Text>
          )}
          {editor && <AlertSettings {...editor} />}
          {editor && <WatchedPlaces {...editor} />}
          <DeliveryNote />
        </View>
      }
    />
  );
}

export function AlertsScreen() {
  return (
    <ScreenFrame title="Alerts" scroll={false}>
      <AlertList />
    </ScreenFrame>
  );
}

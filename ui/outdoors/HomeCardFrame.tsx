import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { setOpenTab, type TabId } from '../../state/outdoors/openTab';
import type { TabQuery } from '../../state/outdoors/useTab';
import { Card, CardTitle } from '../Card';
import { QueryState } from '../States';
import { TABS } from './tabs';

interface Props<Reply> {
  tab: TabId;
  query: TabQuery<Reply>;
  children(reply: Reply): ReactNode;
}

/** A tab's summary on the home screen, with a link to the rest. */
export function HomeCardFrame<Reply>({ tab, query, children }: Props<Reply>) {
  const { label, icon } = TABS[tab];
  const open = () => {
    setOpenTab(tab);
    router.navigate('/more');
  };
  return (
    <Card testID={`${tab}-card`} className="gap-3">
      <CardTitle title={label} icon={icon} link={{ label: 'Details', onPress: open }} />
      <QueryState bare query={query}>
        {children}
      </QueryState>
    </Card>
  );
}

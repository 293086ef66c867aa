import { createContext, Fragment, use, useEffect, useId, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** The places in the map's frame that layers fill. */
type SlotName = 'legend' | 'key' | 'notice' | 'panel' | 'reading';

interface Entry {
  id: string;
  name: SlotName;
  order: number;
  content: ReactNode;
}

const createSlots = () => createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
const SlotsContext = createContext(createSlots());

export function SlotsProvider({ children }: { children: ReactNode }) {
  const [slots] = useState(createSlots);
  return <SlotsContext value={slots}>{children}</SlotsContext>;
}

/** Shows its children in a slot, wherever in the map it is rendered. Lower orders come first. */
export function Fill({
  name,
  order = 0,
  children,
}: {
  name: SlotName;
  order?: number;
  children: ReactNode;
}) {
  const slots = use(SlotsContext);
  const id = useId();
  useEffect(() => {
    const entry = { id, name, order, content: children };
    slots.setState(({ entries }) => ({ entries: [...entries, entry] }));
    return () =>
      slots.setState(({ entries }) => ({ entries: entries.filter((other) => other !== entry) }));
  }, [slots, id, name, order, children]);
  return null;
}

export function Slot({ name, limit }: { name: SlotName; limit?: number }) {
  const entries = useStore(
    use(SlotsContext),
    useShallow((slots) => slots.entries.filter((entry) => entry.name === name)),
  );
  return [...entries]
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1))
    .slice(0, limit)
    .map(({ id, content }) => <Fragment key={id}>{content}</Fragment>);
}

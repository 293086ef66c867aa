import { useActivePlace } from '../../state/places';
import { refreshShown } from '../../state/queryClient';
import { Group, Row } from '../Group';
import { opens } from '../navigation';
import { MoreData } from '../outdoors/MoreData';
import { ScreenFrame } from '../ScreenFrame';

export function MoreScreen() {
  const place = useActivePlace();
  return (
    <ScreenFrame title="More data" needsPlace={false} onRefresh={refreshShown}>
      {place && <MoreData />}
      <Group title="Skyweft">
        <Row icon="ribbon" label="Accuracy" {...opens('/accuracy')} />
        <Row icon="bookmark" label="Presets" {...opens('/presets')} />
        <Row icon="person-circle" label="Account" {...opens('/account')} />
        <Row icon="settings" label="Settings" {...opens('/settings')} />
      </Group>
    </ScreenFrame>
  );
}

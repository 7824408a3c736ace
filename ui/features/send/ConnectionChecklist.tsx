import BrickWall from 'lucide-react-native/icons/brick-wall';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';

import { AppText, Icon, Row, RowGroup, SectionHeader } from '../../primitives';
import { text } from '../../text';

const { checklist } = text.send;
const CHECKS = [
  { icon: RadioTower, title: checklist.receiving },
  { icon: Wifi, title: checklist.network },
  { icon: BrickWall, title: checklist.firewall },
];

/** The usual reasons why a device is unreachable. */
export function ConnectionChecklist() {
  return (
    <View>
      <SectionHeader title={checklist.title} />
      <RowGroup>
        {CHECKS.map(({ icon, title }) => (
          <Row
            key={title}
            title={title}
            titleElement={<AppText>{title}</AppText>}
            leading={<Icon icon={icon} color="mutedText" />}
          />
        ))}
      </RowGroup>
    </View>
  );
}

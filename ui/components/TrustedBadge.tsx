import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Badge } from '../primitives';
import { text } from '../text';

export function TrustedBadge() {
  return <Badge tone="success" icon={ShieldCheck} label={text.common.trusted} />;
}

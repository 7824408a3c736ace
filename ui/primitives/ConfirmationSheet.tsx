import type { LucideIcon } from 'lucide-react-native';

import { text } from '../text';
import { Button } from './Button';
import { Hero, IconDisc } from './Hero';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Enter does not confirm it. */
export function ConfirmationSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = text.common.cancel,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  return (
    <Sheet
      label={title}
      onClose={onCancel}
      footer={
        <>
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <Hero artwork={<IconDisc icon={icon} tone="danger" />} title={title} message={message} />
    </Sheet>
  );
}

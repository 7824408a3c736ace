import PenOff from 'lucide-react-native/icons/pen-off';
import { useState, type ReactNode } from 'react';

import { text } from '../text';
import { Button } from './Button';
import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet } from './Sheet';

interface FormSheetProps {
  label: string;
  submitLabel: string;
  /** While true, closing asks first. */
  hasChanges: boolean;
  canSubmit?: boolean;
  isBusy?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  label,
  submitLabel,
  hasChanges,
  canSubmit = true,
  isBusy,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        label={label}
        hasTitleBar
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
        onSubmit={canSubmit && !isBusy ? onSubmit : undefined}
        footer={
          <Button label={submitLabel} isDisabled={!canSubmit} isBusy={isBusy} onPress={onSubmit} />
        }
      >
        {children}
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmationSheet
          icon={PenOff}
          {...text.common.discardChanges}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

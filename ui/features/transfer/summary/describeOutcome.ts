import type { ErrorCode, TransferState } from '@sidehop/core';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import {
  formatBytes,
  formatContentCount,
  formatCount,
  formatDuration,
  joinDetails,
} from '../../../format';
import { text } from '../../../text';
import type { Tone } from '../../../theme';

interface Outcome {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** The next step. */
  message?: string;
}

const labels = text.summary;

const ICON_BY_ERROR_CODE: Partial<Record<ErrorCode, LucideIcon>> = {
  connection_lost: WifiOff,
  no_network: WifiOff,
  identity_mismatch: ShieldAlert,
  insufficient_storage: HardDrive,
  rate_limited: Hourglass,
};

function describeCompletion(transfer: TransferState, name: string): Outcome {
  const { direction, startedAt, endedAt, totalBytes } = transfer;
  const seconds = Math.max(((endedAt ?? 0) - (startedAt ?? 0)) / 1000, 1);
  const sizeAndTime = labels.sizeAndTime(formatBytes(totalBytes), formatDuration(seconds));
  return {
    icon: Check,
    tone: 'success',
    title: labels.doneTitle[direction](formatContentCount(transfer)),
    subtitle: joinDetails(labels.peer[direction](name), sizeAndTime),
  };
}

/** The messages in `text.errors` address the sender, so the receiver has its own. */
function getNextStep({ direction }: TransferState, errorCode: ErrorCode, name: string): string {
  if (direction === 'send') return text.errors[errorCode].message;
  return errorCode === 'insufficient_storage' ? labels.freeUpSpace(name) : labels.askToResend(name);
}

function describeFailure(transfer: TransferState, name: string): Outcome {
  const errorCode = transfer.errorCode ?? 'internal_error';
  if (errorCode === 'unreachable')
    return { icon: Unplug, tone: 'warning', title: text.send.unreachableTitle(name) };
  if (errorCode === 'busy') {
    return {
      icon: Hourglass,
      tone: 'warning',
      title: labels.busyTitle(name),
      message: labels.busyMessage,
    };
  }
  return {
    icon: ICON_BY_ERROR_CODE[errorCode] ?? TriangleAlert,
    tone: 'danger',
    title: text.errors[errorCode].title,
    message: getNextStep(transfer, errorCode, name),
  };
}

function describePartialTransfer(transfer: TransferState, name: string): Outcome {
  const { icon, title: reason, message } = describeFailure(transfer, name);
  const counts = text.common.partOfTotal(
    formatCount(transfer.doneCount),
    formatContentCount(transfer),
  );
  const outcome = {
    icon,
    tone: 'warning',
    title: labels.doneTitle[transfer.direction](counts),
  } as const;
  return transfer.errorCode === 'connection_lost'
    ? { ...outcome, subtitle: labels.connectionLost(name) }
    : { ...outcome, subtitle: `${reason}. ${message ?? ''}`.trim() };
}

function describeDecline({ isDecisionTimeout }: TransferState, name: string): Outcome {
  return isDecisionTimeout
    ? {
        icon: Clock,
        tone: 'neutral',
        title: labels.noAnswerTitle(name),
        message: labels.noAnswerMessage,
      }
    : {
        icon: Hand,
        tone: 'neutral',
        title: labels.declinedTitle(name),
        message: labels.declinedMessage,
      };
}

/** How an ended `transfer` with the device called `name` is told to the user. */
export function describeOutcome(transfer: TransferState, name: string): Outcome {
  switch (transfer.status) {
    case 'completed':
      return describeCompletion(transfer, name);
    case 'partial':
      return describePartialTransfer(transfer, name);
    case 'declined':
      return describeDecline(transfer, name);
    case 'expired':
      return { icon: TimerOff, tone: 'warning', ...text.errors.expired };
    case 'cancelled': {
      const subtitle =
        transfer.cancelledBy === 'local' ? labels.cancelledLocally : labels.cancelledByPeer(name);
      return { icon: Ban, tone: 'neutral', title: labels.cancelledTitle, subtitle };
    }
    default:
      return describeFailure(transfer, name);
  }
}

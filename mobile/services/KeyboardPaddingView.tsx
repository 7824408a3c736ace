import type { ContainerProps } from '@sidehop/ui';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** The library measures the view within its parent, which must start at the top of the window. */
export function KeyboardPaddingView(props: ContainerProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

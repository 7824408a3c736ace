import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePlatformServices } from '../platform/context';
import {
  FLOATING_SHADOW,
  ONE_COLUMN_MAX_WIDTH,
  PAGE_MARGIN,
  SHEET_RADIUS,
  SHEET_WIDTH,
  SheetThemeContext,
  useColors,
  useLayout,
} from '../theme';
import { Backdrop } from './Backdrop';
import { CloseButton } from './IconButton';
import { Footer, KeyboardSafeView, ScrollArea, usePageInsets } from './page';
import { Portal } from './Portal';
import { TitleBar } from './TitleBar';
import { useAnnouncement } from './useAnnouncement';
import { usePressLock } from './usePressLock';
import { useSheetMotion } from './useSheetMotion';
import { useShortcuts } from './useShortcuts';

const MAX_CENTERED_HEIGHT = 760;
/** The grabber's touch area reaches over the content by this much, to be 44 points high. */
const DRAG_OVERLAP = 17;

interface SheetProps {
  label: string;
  /** The close button, Escape, Android's back button, a drag down or a press on the backdrop. */
  onClose: () => void;
  /** Enter. Never pass an action that is destructive or that weakens security. */
  onSubmit?: () => void;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  /** Shows `label` beside a close button. */
  hasTitleBar?: boolean;
  /** Floats a close button over the content. */
  hasCloseButton?: boolean;
  /** For a list: `children` fill the sheet, and do their own scrolling and padding. */
  isFullHeight?: boolean;
  ignoresBackdropPress?: boolean;
  children: ReactNode;
}

/** Opens when it mounts, and animates out after it unmounts. */
export function Sheet(props: SheetProps) {
  return (
    <Portal>
      <SheetThemeContext value>
        <SheetPanel {...props} />
      </SheetThemeContext>
    </Portal>
  );
}

function SheetPanel({
  label,
  onClose,
  onSubmit,
  footer,
  hasTitleBar,
  hasCloseButton,
  isFullHeight,
  ignoresBackdropPress,
  children,
}: SheetProps) {
  const colors = useColors();
  const insets = usePageInsets();
  const { isWide } = useLayout();
  const { SheetDragArea } = usePlatformServices();
  const { backdropStyle, panelStyle, dragOffset, endDrag } = useSheetMotion(onClose);
  const isLocked = usePressLock();
  useShortcuts({ onClose, onSubmit });
  useAnnouncement(label);

  const closeButton = <CloseButton onPress={onClose} />;
  const header = (
    <View style={styles.header}>
      <View style={[styles.grabber, !isWide && { backgroundColor: colors.mutedText }]} />
      {hasTitleBar && <TitleBar button={closeButton} title={label} />}
    </View>
  );

  return (
    <KeyboardSafeView>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      />
      <View style={[styles.frame, { paddingTop: insets.top }, isWide && styles.centeredFrame]}>
        <Backdrop onPress={ignoresBackdropPress || isLocked ? undefined : onClose} />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
            isWide && styles.centeredPanel,
            isFullHeight && styles.fill,
            panelStyle,
          ]}
        >
          {SheetDragArea && !isWide ? (
            <View style={!hasTitleBar && styles.dragArea}>
              <SheetDragArea dragOffset={dragOffset} onDragEnd={endDrag}>
                <View style={!hasTitleBar && styles.dragContent}>{header}</View>
              </SheetDragArea>
            </View>
          ) : (
            header
          )}
          {hasCloseButton && <View style={styles.floatingButton}>{closeButton}</View>}
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollArea>{children}</ScrollArea>
          )}
          {Boolean(footer) && <Footer>{footer}</Footer>}
        </Animated.View>
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredFrame: { justifyContent: 'center', paddingBottom: 32 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: ONE_COLUMN_MAX_WIDTH,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  centeredPanel: {
    width: SHEET_WIDTH,
    maxHeight: MAX_CENTERED_HEIGHT,
    paddingBottom: PAGE_MARGIN,
    borderRadius: SHEET_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  header: { gap: 3, paddingTop: 8, paddingBottom: 14 },
  dragArea: { marginBottom: -DRAG_OVERLAP, zIndex: 1 },
  dragContent: { paddingBottom: DRAG_OVERLAP },
  grabber: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3, opacity: 0.45 },
  floatingButton: { position: 'absolute', top: PAGE_MARGIN, left: PAGE_MARGIN, zIndex: 1 },
});

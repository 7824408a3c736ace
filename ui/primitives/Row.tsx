import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, useColors, useLayout, type ColorName } from '../theme';
import { AppText } from './AppText';
import { RowSeparatorContext } from './Card';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'label' | 'style'> {
  title: string;
  /** Drawn in place of `title`, which still labels the row. */
  titleElement?: ReactNode;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  value?: string;
  badge?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  label?: string;
}

/** A row of a card. `children` go between the title and the subtitle. */
export function Row({
  title,
  titleElement,
  titleColor,
  subtitle,
  subtitleColor = 'mutedText',
  leading,
  value,
  badge,
  trailing,
  hasChevron,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  children,
  ...touchableProps
}: RowProps) {
  const colors = useColors();
  const { isCompact } = useLayout();
  const hasSeparator = useContext(RowSeparatorContext);
  const isInteractive = Boolean(touchableProps.onPress ?? touchableProps.onLongPress);

  const accessory = (value !== undefined || Boolean(badge)) && (
    <View style={[styles.accessory, isCompact ? styles.stackedAccessory : styles.inlineAccessory]}>
      {value !== undefined && (
        <AppText variant={hasChevron ? 'body' : 'detail'} color="mutedText" numberOfLines={1}>
          {value}
        </AppText>
      )}
      {badge}
    </View>
  );

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        {hasSeparator && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
        <View accessible={!isInteractive} style={styles.texts}>
          {titleElement ?? (
            <AppText variant="label" color={titleColor} numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
          )}
          {children}
          {Boolean(subtitle) && (
            <AppText variant="detail" color={subtitleColor} numberOfLines={isCompact ? 4 : 2}>
              {subtitle}
            </AppText>
          )}
          {isCompact && accessory}
        </View>
        {!isCompact && accessory}
        {trailing}
        {hasChevron && <Icon icon={ChevronRight} color="mutedText" size={18} />}
      </View>
    </>
  );

  if (!isInteractive) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={label} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 16 },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: CONTROL_HEIGHT,
    paddingRight: 16,
  },
  separator: { position: 'absolute', top: 0, left: 0, right: 0, height: StyleSheet.hairlineWidth },
  texts: { flex: 1, paddingVertical: 10 },
  /** A right-to-left name would otherwise move away from its subtitle. */
  title: { textAlign: 'left' },
  accessory: { gap: 4, paddingVertical: 4 },
  stackedAccessory: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  inlineAccessory: { maxWidth: '45%', alignItems: 'flex-end' },
});

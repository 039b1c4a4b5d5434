import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../tokens/dimensions';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'isChecked'> {
  title: string;
  /** Secondary text, or a control, below `title`. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  /** Several controls. They move to a second line if the text needs their space. */
  actions?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, leading, trailing, actions, onPress, role, isChecked } = props;
  const hasTextSubtitle = typeof subtitle === 'string';
  const description = (
    <View style={styles.description}>
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {hasTextSubtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, actions !== undefined && styles.wrappingRow]}>
        {description}
        {trailing}
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    );
  }
  return (
    <Touchable
      label={hasTextSubtitle ? `${title}, ${subtitle}` : title}
      role={role}
      isChecked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {description}
      {trailing ?? <Icon name="chevron-forward" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wrappingRow: { flexWrap: 'wrap' },
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
});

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
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  role,
  isChecked,
}: ListRowProps): ReactElement {
  const hasTextSubtitle = typeof subtitle === 'string';
  const content = (
    <>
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
      {trailing ?? (onPress && <Icon name="chevron-forward" color="textSecondary" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={hasTextSubtitle ? `${title}, ${subtitle}` : title}
      role={role}
      isChecked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../themes/ColorProvider';
import { radii, sizes, spacing } from '../tokens/dimensions';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a group's rounded surface. Virtualized lists use it directly. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** Draws each child as a row of one rounded surface. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  item: { backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg + sizes.iconTile + spacing.md,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.divider,
  },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../tokens/dimensions';
import { tints, type Tint } from '../tokens/palette';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  tint?: Tint;
  action?: { label: string; onPress: () => void };
}

/** An inline message that says what happened and what to do next. */
export function Notice({
  icon,
  title,
  message,
  tint = 'yellow',
  action,
}: NoticeProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={[styles.notice, { backgroundColor: tints[tint] }]}>
      <Icon name={icon} size={22} color="onTint" />
      <View style={styles.content}>
        <Text variant="rowTitle" color="onTint">
          {title}
        </Text>
        <Text variant="secondary" color="onTintSecondary">
          {message}
        </Text>
        {action && <Button {...action} size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});

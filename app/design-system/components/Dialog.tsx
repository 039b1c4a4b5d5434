import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { createStyleHook } from '../themes/ColorProvider';
import { radii, spacing } from '../tokens/dimensions';
import { Button, type ButtonVariant } from './Button';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  actions?: { label: string; variant: ButtonVariant; onPress: () => void }[];
  dismissLabel?: string;
  /** Called by the dismiss button and by Android Back. */
  onDismiss: () => void;
  children?: ReactNode;
}

/** Open while mounted. The native modal window confines screen-reader focus. */
export function Dialog({
  title,
  message,
  actions = [],
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim} accessibilityViewIsModal onAccessibilityEscape={onDismiss}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} bounces={false}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={dismissLabel} variant="onSurface" onPress={onDismiss} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: 20, paddingBottom: 0 },
  actions: { gap: spacing.sm, padding: 20 },
}));

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  createStyleHook,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  TolerantTouchable,
} from '../../../design-system';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useStores } from '../../../hooks/useStores';

export const BuildStripButtons = memo(function BuildStripButtons(props: {
  isDisabled: boolean;
}): ReactElement {
  const { isDisabled } = props;
  const styles = useStyles();
  const { isCompact, stripHeight } = useScreenLayout();
  const { speakSentence, removeLastEntry, clearEntries } = useStores().buildStrip.getState();

  return (
    <View style={isCompact ? styles.compactButtons : [styles.buttons, { width: stripHeight + 4 }]}>
      <Button
        label="Speak"
        icon="volume-high"
        size={isCompact ? 'icon' : 'small'}
        isTolerant
        isDisabled={isDisabled}
        onPress={speakSentence}
        style={isCompact ? styles.compactSpeak : styles.fill}
      />
      <View style={[styles.editButtons, !isCompact && styles.fill]}>
        <Button
          label="Remove last card"
          icon="backspace"
          size="icon"
          variant="onSurface"
          isTolerant
          isDisabled={isDisabled}
          onPress={removeLastEntry}
          style={styles.editButton}
        />
        <TolerantTouchable
          label="Clear"
          isDisabled={isDisabled}
          onPress={clearEntries}
          style={[styles.editButton, styles.clear]}
        >
          <Icon name="trash" size={18} />
          <Text variant="caption" allowFontScaling={false}>
            Clear
          </Text>
        </TolerantTouchable>
      </View>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  buttons: { gap: 6 },
  compactButtons: { flexDirection: 'row-reverse', gap: spacing.xs },
  compactSpeak: { width: 52, borderRadius: 18 },
  editButtons: { flexDirection: 'row', gap: spacing.xs },
  editButton: { flexGrow: 1, width: sizes.touchTarget, borderRadius: radii.input + 2 },
  clear: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.controlBackground,
  },
}));

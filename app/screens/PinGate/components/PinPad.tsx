import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, Icon, radii, spacing, Text, Touchable } from '../../../design-system';
import { useScreenLayout } from '../../../hooks/useScreenLayout';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinPadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PinPad({ isDisabled, onDigit, onDelete }: PinPadProps): ReactElement {
  const styles = useStyles();
  const { contentHeight, gap } = useScreenLayout();
  const keyStyle = [styles.key, { height: Math.max(48, Math.min(72, contentHeight * 0.1)) }];

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keyStyle} />
        {renderDigit('0')}
        <Touchable label="Delete digit" isDisabled={isDisabled} onPress={onDelete} style={keyStyle}>
          <Icon name="backspace" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl - spacing.xs },
  key: { width: 80, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  digitKey: { backgroundColor: colors.surface },
}));

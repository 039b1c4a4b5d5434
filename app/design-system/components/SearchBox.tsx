import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../tokens/dimensions';
import { Icon } from './Icon';
import { TextInput } from './TextInput';
import { Touchable } from './Touchable';
import { useInputBorder } from './useInputBorder';

interface SearchBoxProps {
  /** The placeholder and the accessible name. */
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchBox({ label, query, onChangeQuery }: SearchBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, useInputBorder(isFocused)]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <Touchable label="Clear search" onPress={() => onChangeQuery('')} style={styles.clear}>
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg },
  input: { flex: 1, minWidth: 0, minHeight: 46, padding: 0 },
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

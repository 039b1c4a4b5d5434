import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChildHeader } from '../../components/ChildHeader';
import { ChildScreen } from '../../components/ChildScreen';
import { PhraseList } from '../../components/PhraseList';
import {
  Button,
  FieldError,
  fontFamilies,
  radii,
  SectionTitle,
  spacing,
  Text,
  TextInput,
  useInputBorder,
} from '../../design-system';
import { useMessageForm } from '../../hooks/useMessageForm';
import { useStores } from '../../hooks/useStores';
import type { ChildScreenProps } from '../../navigators/routes';

export function KeyboardScreen({ navigation }: ChildScreenProps<'Keyboard'>): ReactElement {
  const { childActions, toast } = useStores();
  const { text, lengthLabel, errorMessage, setText, savePhrase } = useMessageForm();
  const [isFocused, setIsFocused] = useState(false);
  const border = useInputBorder(isFocused, errorMessage !== undefined);

  function speakText(): void {
    if (errorMessage) toast.getState().showToast(errorMessage);
    else childActions.speakTypedText(text);
  }

  return (
    <ChildScreen>
      <ChildHeader title="Keyboard" symbol="keyboard" onBack={navigation.goBack} />
      {/* With the system keyboard open the list shrinks first, then the field; Speak stays. */}
      <View style={[border, styles.field]}>
        <TextInput
          label="Type something to say"
          placeholder="Type something to say"
          value={text}
          onChangeText={setText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={speakText}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          multiline
          maxFontSizeMultiplier={1.3}
          style={styles.input}
        />
        <View style={styles.fieldFooter}>
          <FieldError message={errorMessage} />
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.length}
          >
            {lengthLabel}
          </Text>
        </View>
      </View>
      <Button label="Speak" icon="volume-high" isTolerant onPress={speakText} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.fill}
        contentContainerStyle={styles.list}
      >
        <View style={styles.actions}>
          <Button
            label="Save phrase"
            icon="bookmark"
            variant="secondary"
            isTolerant
            onPress={savePhrase}
            style={styles.action}
          />
          <Button
            label="Clear"
            icon="trash"
            variant="secondary"
            isTolerant
            onPress={() => setText('')}
            style={styles.action}
          />
        </View>
        <SectionTitle title="Saved phrases" />
        <PhraseList onPress={childActions.speakPhrase} />
      </ScrollView>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { height: 140, minHeight: 72, flexShrink: 1, borderRadius: radii.card },
  input: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 0,
    fontFamily: fontFamilies.semibold,
    fontSize: 22,
    textAlignVertical: 'top',
  },
  fieldFooter: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  length: { marginLeft: 'auto' },
  list: { flexGrow: 1, gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

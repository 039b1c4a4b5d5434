import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { InteractionListenerContext, useMotionPreference } from '../design-system';
import { useParentSessionStore, useStores } from '../hooks/useStores';
import { CardEditorScreen } from '../screens/CardEditor/CardEditorScreen';
import { ChangePinScreen } from '../screens/ChangePin/ChangePinScreen';
import { GettingStartedScreen } from '../screens/GettingStarted/GettingStartedScreen';
import { ManageCardsScreen } from '../screens/ManageCards/ManageCardsScreen';
import { ParentSettingsScreen } from '../screens/ParentSettings/ParentSettingsScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { ReorderCardsScreen } from '../screens/ReorderCards/ReorderCardsScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { SavedPhrasesScreen } from '../screens/SavedPhrases/SavedPhrasesScreen';
import { ScheduleEditorScreen } from '../screens/ScheduleEditor/ScheduleEditorScreen';
import { ScheduleItemPickerScreen } from '../screens/ScheduleItemPicker/ScheduleItemPickerScreen';
import { SymbolPickerScreen } from '../screens/SymbolPicker/SymbolPickerScreen';
import { VoicePickerScreen } from '../screens/VoicePicker/VoicePickerScreen';
import { hasUnsavedChanges } from '../stores/cardDraftStore';
import type { ParentRoutes } from './routes';
import { StackContainer } from './StackContainer';

const Stack = createNativeStackNavigator<ParentRoutes>();

const RESUMED_DRAFT_STATE = { routes: [{ name: 'ParentSettings' }, { name: 'CardEditor' }] };

/** Opens on the Card Editor if auto-lock or the system interrupted a draft. */
export function ParentNavigator(): ReactElement {
  const { cardDraft } = useStores();
  const { isReduced } = useMotionPreference();
  const recordInteraction = useParentSessionStore((state) => state.recordInteraction);
  const [shouldResumeDraft] = useState(() => hasUnsavedChanges(cardDraft.getState()));

  function observeTouch(): boolean {
    recordInteraction();
    return false;
  }

  return (
    <View style={{ flex: 1 }} onStartShouldSetResponderCapture={observeTouch}>
      <InteractionListenerContext value={recordInteraction}>
        <StackContainer initialState={shouldResumeDraft ? RESUMED_DRAFT_STATE : undefined}>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              // A swipe from anywhere, the iOS 26 default, conflicts with the rate slider.
              fullScreenGestureEnabled: false,
              animation: isReduced ? 'fade' : 'default',
            }}
          >
            <Stack.Screen name="ParentSettings" getComponent={() => ParentSettingsScreen} />
            <Stack.Screen name="ChangePin" getComponent={() => ChangePinScreen} />
            <Stack.Screen name="VoicePicker" getComponent={() => VoicePickerScreen} />
            <Stack.Screen name="GettingStarted" getComponent={() => GettingStartedScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="ManageCards" getComponent={() => ManageCardsScreen} />
            <Stack.Screen name="ReorderCards" getComponent={() => ReorderCardsScreen} />
            <Stack.Screen name="CardEditor" getComponent={() => CardEditorScreen} />
            <Stack.Screen name="SymbolPicker" getComponent={() => SymbolPickerScreen} />
            <Stack.Screen name="ScheduleEditor" getComponent={() => ScheduleEditorScreen} />
            <Stack.Screen name="ScheduleItemPicker" getComponent={() => ScheduleItemPickerScreen} />
            <Stack.Screen name="SavedPhrases" getComponent={() => SavedPhrasesScreen} />
            <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
            <Stack.Screen name="Report" getComponent={() => ReportScreen} />
          </Stack.Navigator>
        </StackContainer>
      </InteractionListenerContext>
    </View>
  );
}

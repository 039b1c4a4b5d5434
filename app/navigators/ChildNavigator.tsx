import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { QuickWordsBar } from '../components/QuickWordsBar';
import { durations } from '../design-system';
import { BoardScreen } from '../screens/Board/BoardScreen';
import { CalmDownScreen } from '../screens/CalmDown/CalmDownScreen';
import { ForgotPinScreen } from '../screens/ForgotPin/ForgotPinScreen';
import { KeyboardScreen } from '../screens/Keyboard/KeyboardScreen';
import { LoadErrorScreen } from '../screens/LoadError/LoadErrorScreen';
import { PinGateScreen } from '../screens/PinGate/PinGateScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import type { ChildRoutes } from './routes';
import { StackContainer } from './StackContainer';

const Stack = createNativeStackNavigator<ChildRoutes>();

/**
 * The Quick Words bar is outside the stack, so it is one instance that never moves.
 * With inline requires, `getComponent` loads a screen's modules when it is first opened.
 */
export function ChildNavigator(): ReactElement {
  return (
    <>
      <StackContainer>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            // iOS 26 starts the back gesture from anywhere, which would turn a sliding press into Back.
            gestureEnabled: false,
            animation: 'fade',
            animationDuration: durations.fast,
          }}
        >
          <Stack.Screen name="Board" getComponent={() => BoardScreen} />
          <Stack.Screen name="CalmDown" getComponent={() => CalmDownScreen} />
          <Stack.Screen name="Schedule" getComponent={() => ScheduleScreen} />
          <Stack.Screen name="Keyboard" getComponent={() => KeyboardScreen} />
          <Stack.Screen name="PinGate" getComponent={() => PinGateScreen} />
          <Stack.Screen name="ForgotPin" getComponent={() => ForgotPinScreen} />
          <Stack.Screen name="LoadError" getComponent={() => LoadErrorScreen} />
        </Stack.Navigator>
      </StackContainer>
      <QuickWordsBar />
    </>
  );
}

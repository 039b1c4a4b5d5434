import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, ToastProvider } from '../design-system';
import { useParentSessionStore, useToastStore } from '../hooks/useStores';
import { ErrorBoundary } from './ErrorBoundary';
import { SpeechFailureFlash } from './SpeechFailureFlash';

/** Keeps every screen inside the safe area and above the keyboard, and hosts the overlays. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const exitParentMode = useParentSessionStore((state) => state.exitParentMode);
  const safeAreaPadding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.frame, safeAreaPadding]}>
      <StatusBar style="auto" />
      {/* Android is edge-to-edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <ToastProvider toast={toast}>
          <View style={styles.content}>
            <ErrorBoundary onReset={exitParentMode}>{children}</ErrorBoundary>
            <SpeechFailureFlash />
          </View>
        </ToastProvider>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));

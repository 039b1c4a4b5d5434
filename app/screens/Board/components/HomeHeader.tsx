import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { SymbolImage } from '../../../components/SymbolImage';
import {
  createStyleHook,
  sizes,
  spacing,
  Text,
  ToastOutlet,
  TolerantTouchable,
} from '../../../design-system';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useStores } from '../../../hooks/useStores';
import type { ChildRoutes } from '../../../navigators/routes';
import { LockButton } from './LockButton';

const TOOLS = [
  { route: 'CalmDown', label: 'Calm Down', symbol: 'calm-down' },
  { route: 'Schedule', label: 'Schedule', symbol: 'schedule' },
  { route: 'Keyboard', label: 'Keyboard', symbol: 'keyboard' },
] as const;

interface HomeHeaderProps {
  onNavigate: (route: keyof ChildRoutes) => void;
  /** On a compact board with several pages, these replace the tools' labels. */
  pageControls: ReactElement | null;
}

export function HomeHeader({ onNavigate, pageControls }: HomeHeaderProps): ReactElement {
  const styles = useStyles();
  const { hasReadError, settings, parentSession } = useStores();
  const { headerHeight } = useScreenLayout();

  const openParentArea = useCallback(() => {
    if (hasReadError) onNavigate('LoadError');
    else if (settings.getState().settings.pinHash !== null) onNavigate('PinGate');
    else parentSession.getState().enterParentMode();
  }, [hasReadError, onNavigate, settings, parentSession]);

  return (
    <View style={[styles.header, { height: headerHeight }]}>
      <View style={styles.content}>
        <View style={styles.tools}>
          {TOOLS.map(({ route, label, symbol }) => (
            <TolerantTouchable
              key={route}
              label={label}
              onPress={() => onNavigate(route)}
              style={[styles.tool, { maxWidth: headerHeight * 1.7 }]}
            >
              <SymbolImage name={symbol} size={pageControls ? 32 : headerHeight - 26} />
              {!pageControls && (
                <Text variant="caption" allowFontScaling={false} numberOfLines={1}>
                  {label}
                </Text>
              )}
            </TolerantTouchable>
          ))}
        </View>
        {pageControls}
        <ToastOutlet />
      </View>
      <LockButton size={headerHeight} onUnlock={openParentArea} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  tools: { flex: 1, flexDirection: 'row', gap: 6 },
  tool: {
    flex: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
}));

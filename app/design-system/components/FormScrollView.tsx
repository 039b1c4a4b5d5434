import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../tokens/dimensions';

interface Viewport {
  revealView(view: View): void;
}

const ViewportContext = createContext<Viewport | null>(null);

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view that keeps the focused field visible when the keyboard reduces its height. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const heightRef = useRef(0);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function revealView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, viewHeight) => {
      const offsetToShowBottom = top + viewHeight + spacing.sm - heightRef.current;
      const y = Math.min(top, Math.max(scrollOffsetRef.current, offsetToShowBottom));
      scrollViewRef.current?.scrollTo({ y });
    });
  }

  // A new `viewport` object makes the focused field reveal itself again.
  function updateViewport(height: number): void {
    heightRef.current = height;
    setViewport({ revealView });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => updateViewport(nativeEvent.layout.height)}
      contentContainerStyle={styles.fill}
    >
      <View ref={contentRef} collapsable={false} style={[styles.fill, contentStyle]}>
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </View>
    </ScrollView>
  );
}

interface RevealProps {
  ref: RefObject<View | null>;
  onLayout: () => void;
}

/** Returns props for a view that the enclosing `FormScrollView` shows whole while `isFocused`. */
export function useRevealOnFocus(isFocused: boolean): RevealProps {
  const viewport = use(ViewportContext);
  const ref = useRef<View>(null);

  function revealIfFocused(): void {
    if (isFocused && ref.current) viewport?.revealView(ref.current);
  }

  useEffect(revealIfFocused, [isFocused, viewport]);
  return { ref, onLayout: revealIfFocused };
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });

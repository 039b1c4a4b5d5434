import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { InfoRow } from '../../components/InfoRow';
import { NO_SOUND_ADVICE } from '../../components/soundAdvice';
import { SymbolImage } from '../../components/SymbolImage';
import {
  IconTile,
  ListGroup,
  radii,
  ScreenScaffold,
  SectionTitle,
  spacing,
  Text,
  tints,
} from '../../design-system';
import type { ParentScreenProps } from '../../navigators/routes';

const TIPS = [
  {
    symbol: 'that',
    tint: 'orange',
    title: 'Tap the cards while you talk',
    text: 'Say "Time to eat" and tap Eat. Watching you shows your child what the cards are for.',
  },
  {
    symbol: 'toy',
    tint: 'green',
    title: 'Begin with a few favorites',
    text: 'A loved snack, toy or person is a good reason to tap. A bigger grid can come later.',
  },
  {
    symbol: 'tablet',
    tint: 'blue',
    title: 'Keep it within reach',
    text: "It's your child's voice, so keep it charged and close: at meals, at play and outside.",
  },
  {
    symbol: 'i-love-you',
    tint: 'pink',
    title: 'Respond to every tap',
    text: 'Answer as if it was meant, even when the answer is "not now". Then wait a moment.',
  },
] as const;

const STAY_IN_APP_ADVICE =
  Platform.OS === 'ios'
    ? 'In Settings, go to Accessibility and turn on Guided Access. Then open Tapfinch and triple-click the side or Home button.'
    : 'In Settings, search for "App pinning" and turn it on. Then open your recent apps, tap the Tapfinch icon and choose Pin.';

export function GettingStartedScreen(props: ParentScreenProps<'GettingStarted'>): ReactElement {
  return (
    <ScreenScaffold
      title="Getting started"
      description="Four habits for the first days."
      onBack={props.navigation.goBack}
    >
      {TIPS.map(({ symbol, tint, title, text }) => (
        <View key={title} style={[styles.tip, { backgroundColor: tints[tint] }]}>
          <SymbolImage name={symbol} size={72} />
          <View style={styles.tipText}>
            <Text role="heading" variant="rowTitle" color="onTint">
              {title}
            </Text>
            <Text variant="secondary" color="onTintSecondary">
              {text}
            </Text>
          </View>
        </View>
      ))}
      <SectionTitle title="Good to know" />
      <ListGroup>
        <InfoRow
          picture={<IconTile icon="volume-mute" tint="teal" />}
          title="No sound?"
          text={NO_SOUND_ADVICE}
        />
        <InfoRow
          picture={<IconTile icon="pin" tint="purple" />}
          title="Keep your child in the app"
          text={STAY_IN_APP_ADVICE}
        />
      </ListGroup>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  tipText: { flex: 1, gap: 2 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCategoryTint } from '../../../components/categoryTints';
import {
  chartTints,
  IconTile,
  ListGroup,
  ListRow,
  SectionTitle,
  Text,
  useColors,
  type IconName,
  type Tint,
} from '../../../design-system';
import type { CardTotal, CategoryTotal, ProgressSummary } from '../../../domain/progress';
import { formatAverageSentenceLength } from '../../../domain/report';
import { RankingPanel, type RankingEntry } from './RankingPanel';

interface CountRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tint: Tint;
  count: number;
}

function CountRow({ title, subtitle, icon, tint, count }: CountRowProps): ReactElement {
  const label = `${title}: ${count}${subtitle ? `, ${subtitle}` : ''}`;
  return (
    <View accessible role="group" aria-label={label}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tint={tint} />}
        trailing={<Text variant="heading">{count}</Text>}
      />
    </View>
  );
}

function createCategoryEntry({ categoryId, name, icon, count }: CategoryTotal): RankingEntry {
  const card = { label: name, symbol: icon, imageUri: null, categoryId };
  return { id: categoryId, card, count, barColor: chartTints[getCategoryTint(categoryId)] };
}

export function RangeDetails({ summary }: { summary: ProgressSummary }): ReactElement {
  const { accent } = useColors();

  function createCardEntry({ cardId, label, card, count }: CardTotal): RankingEntry {
    const deletedCard = { label, symbol: 'trash', imageUri: null, categoryId: null };
    return { id: cardId, card: card ?? deletedCard, count, barColor: accent };
  }

  return (
    <>
      <RankingPanel title="Top cards" entries={summary.topCards.map(createCardEntry)} />
      <RankingPanel
        title="Taps by category"
        entries={summary.categoryTotals.map(createCategoryEntry)}
      />
      <SectionTitle title={`In these ${summary.days.length} days`} />
      <ListGroup>
        <CountRow
          title="Sentences built"
          subtitle={summary.sentenceCount > 0 ? formatAverageSentenceLength(summary) : undefined}
          icon="chatbox-ellipses"
          tint="yellow"
          count={summary.sentenceCount}
        />
        <CountRow
          title="Different cards used"
          subtitle="Sentences included"
          icon="images"
          tint="orange"
          count={summary.distinctCardCount}
        />
        <CountRow title="Typed messages" icon="text" tint="purple" count={summary.typedCount} />
        <CountRow
          title="Saved phrases spoken"
          icon="bookmark"
          tint="blue"
          count={summary.phraseCount}
        />
        <CountRow title="Calm sessions" icon="leaf" tint="teal" count={summary.calmCount} />
      </ListGroup>
      <RankingPanel
        title="Top cards in sentences"
        entries={summary.topSentenceCards.map(createCardEntry)}
      />
    </>
  );
}

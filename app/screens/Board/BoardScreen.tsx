import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { getCategoryTint } from '../../components/categoryTints';
import { ChildHeader } from '../../components/ChildHeader';
import { ChildScreen } from '../../components/ChildScreen';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../design-system';
import { getCategoryCards, type Category } from '../../domain/card';
import { clampPageIndex, getPageCount, getPageItems } from '../../domain/paging';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useCardsStore, useSettingsStore, useStores } from '../../hooks/useStores';
import type { ChildScreenProps } from '../../navigators/routes';
import { BoardGrid, type GridItem } from './components/BoardGrid';
import { BuildStrip } from './components/BuildStrip';
import { HomeHeader } from './components/HomeHeader';
import { PageControls, PAGE_CONTROLS_HEIGHT } from './components/PageControls';

/**
 * The Home Board and the Category Board. They are one route, so opening a category updates the
 * mounted cells in place and the Build strip does not move.
 */
export function BoardScreen({ navigation }: ChildScreenProps<'Board'>): ReactElement {
  const { pressCard } = useStores().childActions;
  const { isCompact, contentWidth, contentHeight, headerHeight, stripHeight, gap } =
    useScreenLayout();
  const gridSize = useSettingsStore(({ settings }) => settings.gridSize);
  const isBuildMode = useSettingsStore(({ settings }) => settings.buildMode);
  const categories = useCardsStore((state) => state.categories);
  const cards = useCardsStore((state) => state.cards);

  const [category, setCategory] = useState<Category | null>(null);
  const [homePageIndex, setHomePageIndex] = useState(0);
  const [categoryPageIndex, setCategoryPageIndex] = useState(0);

  // On the Home Board, Back does nothing: finishing the Activity shuts the speech engine down.
  const showHome = useCallback(() => setCategory(null), []);
  useAndroidBack(showHome);
  useAnnouncement(category?.name);

  const items = useMemo((): GridItem[] => {
    if (category) {
      return getCategoryCards(cards, category.id)
        .filter(({ hidden }) => !hidden)
        .map((card) => ({ card, isCategory: false, onPress: () => pressCard(card) }));
    }
    return categories.map((tileCategory) => {
      const { id, name, icon } = tileCategory;
      return {
        card: { id, categoryId: id, label: name, symbol: icon, imageUri: null },
        isCategory: true,
        onPress() {
          setCategory(tileCategory);
          setCategoryPageIndex(0);
        },
      };
    });
  }, [category, categories, cards, pressCard]);

  const pageSize = gridSize * gridSize;
  const pageCount = getPageCount(items.length, pageSize);
  const pageIndex = clampPageIndex(category ? categoryPageIndex : homePageIndex, pageCount);

  function turnPage(offset: number): void {
    const setPageIndex = category ? setCategoryPageIndex : setHomePageIndex;
    setPageIndex(clampPageIndex(pageIndex + offset, pageCount));
  }

  const pageControls =
    pageCount > 1 ? (
      <PageControls
        pageIndex={pageIndex}
        pageCount={pageCount}
        showsPosition={!isCompact || category !== null}
        onTurnPage={turnPage}
      />
    ) : null;
  const headerPageControls = isCompact ? pageControls : null;
  const footerPageControls = isCompact ? null : pageControls;
  const gridHeight =
    contentHeight -
    (headerHeight + gap) -
    (isBuildMode ? stripHeight + gap : 0) -
    (footerPageControls ? PAGE_CONTROLS_HEIGHT + gap : 0);

  return (
    <ChildScreen>
      {isBuildMode && <BuildStrip />}
      {category ? (
        <ChildHeader title={category.name} symbol={category.icon} onBack={showHome}>
          {headerPageControls}
        </ChildHeader>
      ) : (
        <HomeHeader onNavigate={navigation.navigate} pageControls={headerPageControls} />
      )}
      {category && items.length === 0 ? (
        <EmptyState
          tint={getCategoryTint(category.id)}
          title="No cards yet"
          message="Add one in parent settings"
        />
      ) : (
        <BoardGrid
          items={getPageItems(items, pageIndex, pageSize)}
          gridSize={gridSize}
          size={{ width: contentWidth, height: gridHeight }}
          onTurnPage={turnPage}
        />
      )}
      {footerPageControls}
    </ChildScreen>
  );
}

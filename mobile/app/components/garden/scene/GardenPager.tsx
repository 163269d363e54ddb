import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { clampValue, type Size } from 'app/components/drawing/plane';
import { useMeasuredSize } from 'app/components/drawing/useMeasuredSize';
import { createThemedStyles } from 'app/theme/useTheme';

/** Scroll offsets are rounded to pixels, so an offset this close to a page counts as at rest. */
const REST_TOLERANCE = 1.5;

export interface PagePosition {
  readonly pageCount: number;
  readonly pageIndex: number;
  readonly onPageChange: (pageIndex: number) => void;
}

interface GardenPagerProps extends PagePosition {
  readonly renderPage: (pageIndex: number, size: Size) => ReactNode;
}

function PageScroller({
  pageCount,
  pageIndex,
  onPageChange,
  renderPage,
  size,
}: GardenPagerProps & { readonly size: Size }): ReactElement {
  const { width } = size;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledPageIndex = useRef(pageIndex);
  // -1 or 1 while a swipe uncovers the previous or the next page, and 0 at rest.
  const [neighborOffset, setNeighborOffset] = useState(0);
  const [initialOffset] = useState({ x: pageIndex * width, y: 0 });

  useLayoutEffect(() => {
    if (scrolledPageIndex.current === pageIndex) return;
    scrolledPageIndex.current = pageIndex;
    scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false });
  }, [pageIndex, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A hidden screen reports a size and an offset of zero.
    if (nativeEvent.layoutMeasurement.width === 0) return;
    const offset = clampValue(nativeEvent.contentOffset.x, 0, (pageCount - 1) * width);
    const nearestPageIndex = Math.round(offset / width);
    const displacement = offset - nearestPageIndex * width;
    setNeighborOffset(Math.abs(displacement) < REST_TOLERANCE ? 0 : Math.sign(displacement));

    if (nearestPageIndex === scrolledPageIndex.current) return;
    scrolledPageIndex.current = nearestPageIndex;
    onPageChange(nearestPageIndex);
  }

  const nearbyPageIndexes = [pageIndex - 1, pageIndex, pageIndex + 1].filter(
    (index) => index >= 0 && index < pageCount,
  );
  const isVisible = (index: number): boolean => index === pageIndex || index === pageIndex + neighborOffset;

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="garden-pages"
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      contentOffset={initialOffset}
      contentContainerStyle={{ width: pageCount * width, paddingLeft: nearbyPageIndexes[0] * width }}
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false })}
      onScroll={handleScroll}
    >
      {nearbyPageIndexes.map((index) => (
        <View key={index} style={size}>
          {isVisible(index) && renderPage(index, size)}
        </View>
      ))}
    </ScrollView>
  );
}

/** Swipeable pages that fill the parent. Only the pages on screen are mounted, however many there are. */
export function GardenPager(props: GardenPagerProps): ReactElement {
  const styles = useStyles();
  const [size, updateSize] = useMeasuredSize();
  return (
    <View testID="garden-pager" style={styles.pager} onLayout={updateSize}>
      {/* A new width invalidates the scroll offset, so it gets a new scroll view. */}
      {size && <PageScroller key={size.width} size={size} {...props} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({ pager: { flex: 1, backgroundColor: palette.paper } }));

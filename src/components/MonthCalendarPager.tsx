import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { LocalMonth } from "../core/time/localDates";
import { addMonths, getMonthIndex } from "../core/time/monthGrid";
import { useLayoutWidth } from "../hooks/useLayoutWidth";

const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 80;
/** A released swipe counts as if it had kept its velocity for this long. */
const PROJECTION_SEC = 0.15;
/** The fraction of a page by which the last month can be dragged past its end. */
const MAX_OVERSCROLL = 0.08;
const PAGE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface PageProps {
  monthIndex: number;
  scrollPosition: SharedValue<number>;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ monthIndex, scrollPosition, width, isCurrent, children }: PageProps) {
  const offsetStyle = useAnimatedStyle(() => {
    const pageOffset = monthIndex - scrollPosition.get();
    // An off-screen page is kept on the left, where a focus change cannot scroll it into view.
    return { transform: [{ translateX: (pageOffset < 1 ? pageOffset : -1) * width }] };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

interface MonthCalendarPagerProps {
  month: LocalMonth;
  hasNextMonth: boolean;
  height: number;
  renderMonth(month: LocalMonth): ReactNode;
  onMonthChange(month: LocalMonth): void;
}

/** Shows `month` between its neighbours, and follows a horizontal swipe on the UI thread. */
export function MonthCalendarPager({
  month,
  hasNextMonth,
  height,
  renderMonth,
  onMonthChange,
}: MonthCalendarPagerProps) {
  const { width, onLayout } = useLayoutWidth();
  const previousMonth = addMonths(month, -1);
  const nextMonth = addMonths(month, 1);
  const monthIndex = getMonthIndex(month);
  // A fractional month index. It is absolute, so no page jumps when `month` changes.
  const scrollPosition = useSharedValue(monthIndex);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, PAGE_TIMING) }));

  useEffect(() => {
    // Only adjacent months are mounted, so a longer jump animates from the nearer one.
    scrollPosition.set(clamp(scrollPosition.get(), monthIndex - 1, monthIndex + 1));
    scrollPosition.set(withTiming(monthIndex, PAGE_TIMING));
  }, [monthIndex, scrollPosition]);

  const swipeGesture = usePanGesture({
    testID: "monthSwipe",
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      const maxOffset = hasNextMonth ? 1 : MAX_OVERSCROLL;
      scrollPosition.set(monthIndex + clamp(-translationX / width, -1, maxOffset));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = canceled ? 0 : translationX + velocityX * PROJECTION_SEC;
      let targetIndex = monthIndex;
      if (distance > MIN_SWIPE_DISTANCE) {
        targetIndex -= 1;
        scheduleOnRN(onMonthChange, previousMonth);
      } else if (distance < -MIN_SWIPE_DISTANCE && hasNextMonth) {
        targetIndex += 1;
        scheduleOnRN(onMonthChange, nextMonth);
      }
      scrollPosition.set(withTiming(targetIndex, PAGE_TIMING));
    },
  });

  const reachableMonths = hasNextMonth ? [previousMonth, month, nextMonth] : [previousMonth, month];
  const pageMonths = width > 0 ? reachableMonths : [month];

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View testID="monthPager" onLayout={onLayout} style={[styles.pager, heightStyle]}>
        {pageMonths.map((pageMonth) => (
          <Page
            key={pageMonth}
            monthIndex={getMonthIndex(pageMonth)}
            scrollPosition={scrollPosition}
            width={width}
            isCurrent={pageMonth === month}
          >
            {renderMonth(pageMonth)}
          </Page>
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: "hidden" },
});

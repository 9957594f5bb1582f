import {PropsWithChildren, useCallback, useEffect, useMemo} from 'react';
import {AccessibilityActionEvent, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStore} from 'zustand';

import {Cursor, CursorStop} from 'components/ribbon/Cursor';
import {indexAt} from 'components/ribbon/geometry';
import {Frame} from 'components/ribbon/scales';
import {restOn, Selection, stepBy} from 'components/ribbon/selection';
import {DayReadout} from 'wording/readout';

const SCRUB_AFTER = 6;
const SCROLL_AFTER = 10;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const KEY_STEPS: Record<string, number> = {ArrowLeft: -1, ArrowRight: 1};

interface Props {
  selection: Selection;
  frame: Frame;
  stops: CursorStop[];
  readouts: DayReadout[];
}

export const ScrubSurface = ({selection, frame: {width, height}, stops, readouts, children}: PropsWithChildren<Props>) => {
  const dayCount = stops.length;
  const restingIndex = useStore(selection, state => state.restingIndex);
  const cursorIndex = useSharedValue(restingIndex);

  useEffect(() => cursorIndex.set(restingIndex), [cursorIndex, restingIndex, selection]);

  const gesture = useMemo(() => {
    const show = (index: number) => selection.setState({index, restingIndex: selection.getState().restingIndex}, true);
    const rest = (index: number) => restOn(selection, index);
    const follow = ({x}: {x: number}) => {
      'worklet';
      const index = indexAt(x, width, dayCount);
      if (index !== cursorIndex.get()) {
        cursorIndex.set(index);
        scheduleOnRN(show, index);
      }
    };
    const release = () => {
      'worklet';
      scheduleOnRN(rest, cursorIndex.get());
    };
    const drag = Gesture.Pan()
      .withTestId('ribbon-drag')
      .activeOffsetX([-SCRUB_AFTER, SCRUB_AFTER])
      .failOffsetY([-SCROLL_AFTER, SCROLL_AFTER])
      .onStart(follow)
      .onUpdate(follow)
      .onEnd(release);
    // A slow press still counts as a tap.
    const tap = Gesture.Tap().withTestId('ribbon-tap').maxDistance(SCROLL_AFTER).maxDuration(10_000).onStart(follow).onEnd(release);
    // Each handler measures the view at every move. Tap goes first, or it would force a layout of the text that the drag just changed.
    return Gesture.Race(tap, drag);
  }, [selection, cursorIndex, width, dayCount]);

  const onAction = useCallback(({nativeEvent}: AccessibilityActionEvent) => stepBy(selection, nativeEvent.actionName === 'increment' ? 1 : -1, dayCount), [selection, dayCount]);
  // A browser's screen reader moves a slider with the arrow keys.
  const onKeyDown = useCallback(({nativeEvent}: {nativeEvent: {key: string}}) => stepBy(selection, KEY_STEPS[nativeEvent.key] ?? 0, dayCount), [selection, dayCount]);
  const readout = readouts[restingIndex];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="ribbon"
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label="Modeled discharge by day"
        aria-valuemin={0}
        aria-valuemax={dayCount - 1}
        aria-valuenow={restingIndex}
        aria-valuetext={readout && Object.values(readout).filter(Boolean).join(', ')}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={onAction}
        onKeyDown={onKeyDown}
        collapsable={false}
        style={{width, height, overflow: 'hidden'}}>
        {children}
        <Cursor index={cursorIndex} stops={stops} height={height} />
      </View>
    </GestureDetector>
  );
};

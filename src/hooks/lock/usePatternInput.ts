import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';

import { appendDot, findDotAt, type GridPoint } from '@/lock/pattern';
import { playHaptic } from '@/platform/haptics';

/** In points. A touch that moves less is a tap on one dot. */
const MIN_STROKE_DISTANCE = 6;

/** A finished stroke stays visible this long, so that the user sees its last dot. */
const TRAIL_DURATION_MS = 150;

/** `origin` is where the finger went down, and `pointer` is its position during a stroke. */
type Stroke = { pattern: number[]; pointer: GridPoint | null; origin: GridPoint | null };
const EMPTY_STROKE: Stroke = { pattern: [], pointer: null, origin: null };

type PatternInputOptions = {
  cellSize: number;
  disabled: boolean;
  onSubmit: (pattern: string) => Promise<void>;
};

type PatternInput = Stroke & {
  gesture: PanGesture;
  addDot: (dotIndex: number) => void;
  clearPattern: () => void;
  submitPattern: () => void;
};

export function usePatternInput({ cellSize, disabled, onSubmit }: PatternInputOptions): PatternInput {
  // Several touch events can arrive between two renders. A store gives each one the latest pattern.
  const [store] = useState(() => createStore<Stroke>(() => EMPTY_STROKE));
  const toGridPoint = ({ x, y }: GridPoint): GridPoint => ({ x: x / cellSize, y: y / cellSize });

  function addDot(dotIndex: number): void {
    const { pattern } = store.getState();
    if (pattern.includes(dotIndex)) return;
    playHaptic('selection');
    store.setState({ pattern: appendDot(pattern, dotIndex) });
  }

  function movePointer(pointer: GridPoint): void {
    store.setState({ pointer });
    const dotIndex = findDotAt(pointer);
    if (dotIndex !== undefined) addDot(dotIndex);
  }

  function clearPattern(): void {
    store.setState({ pattern: [], pointer: null });
  }

  function submitPattern(): void {
    void onSubmit(store.getState().pattern.join(''));
    clearPattern();
  }

  function finishStroke(): void {
    const { pattern } = store.getState();
    void onSubmit(pattern.join(''));
    setTimeout(() => {
      if (store.getState().pattern === pattern) clearPattern();
    }, TRAIL_DURATION_MS);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .maxPointers(1)
    .minDistance(MIN_STROKE_DISTANCE)
    .onBegin((event) => store.setState({ origin: toGridPoint(event) }))
    .onStart((event) => {
      const { origin } = store.getState();
      clearPattern();
      if (origin) movePointer(origin);
      movePointer(toGridPoint(event));
    })
    .onUpdate((event) => movePointer(toGridPoint(event)))
    .onEnd((_event, isComplete) => (isComplete ? finishStroke() : clearPattern()));

  return { ...useStore(store), gesture, addDot, clearPattern, submitPattern };
}

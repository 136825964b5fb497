import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

const DRAG_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 10;

interface TimelineGestureHandlers {
  canDrag: boolean;
  onTap: (x: number) => void;
  /** Receives `null` when the drag ends. */
  onDrag: (x: number | null) => void;
}

/** The drag fails on vertical movement, which leaves that movement to the scroll view. */
export function createTimelineGesture({
  canDrag,
  onTap,
  onDrag,
}: TimelineGestureHandlers): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('timeline-drag')
    .runOnJS(true)
    .enabled(canDrag)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onStart(({ x }) => onDrag(x))
    .onUpdate(({ x }) => onDrag(x))
    .onFinalize(() => onDrag(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_ACTIVATION_DISTANCE)
    .onStart(({ x }) => onTap(x));
  return Gesture.Race(drag, tap);
}

import { ANIMATION_SOURCE, ANIMATION_STATUS, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useAnimatedReaction } from 'react-native-reanimated';

/**
 * Turns a sheet around that is sliding to a height it no longer has. The library ignores a new
 * snap point that equals the present position, even while a slide away from there is starting, so
 * content that grew and shrank again within a frame would leave the sheet hanging in the air.
 */
export function SnapPointFollower() {
  const {
    animatedAnimationState: slide,
    animatedDetentsState: snapPoints,
    animatedPosition: position,
    isInTemporaryPosition: aboveKeyboard,
    animateToPosition,
  } = useBottomSheetInternal();

  useAnimatedReaction(
    () => {
      const { status, source, nextIndex, nextPosition } = slide.get();
      const wanted = snapPoints.get().detents?.[0];
      const isResizing =
        status === ANIMATION_STATUS.RUNNING &&
        source === ANIMATION_SOURCE.SNAP_POINT_CHANGE &&
        nextIndex === 0 &&
        !aboveKeyboard.get();
      const isAstray = isResizing && nextPosition !== wanted && position.get() !== wanted;
      return isAstray ? wanted : undefined;
    },
    (wanted) => {
      if (wanted !== undefined) animateToPosition(wanted, ANIMATION_SOURCE.SNAP_POINT_CHANGE);
    },
  );
  return null;
}

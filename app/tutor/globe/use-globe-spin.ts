import { useEffect, useEffectEvent, useState } from "react";
import { Easing, useReducedMotion } from "react-native-reanimated";

import type { Tutor } from "@/shared/characters";

import { type Coordinates, getRestingCenter } from "./globe-paths";

const MIN_SPIN_MS = 400;
const SPIN_MS_PER_DEGREE = 5;
const easeOut = Easing.out(Easing.cubic);

/** `restingTutor` is the tutor on whose city the globe rests, or null while it turns. */
type GlobeFrame = { center: Coordinates; restingTutor: Tutor | null };

type SpinOptions = { initialSpinDegrees: number; onSpinEnd?(): void };

function createRestingFrame(tutor: Tutor): GlobeFrame {
  return { center: getRestingCenter(tutor), restingTutor: tutor };
}

function createInitialFrame(tutor: Tutor, spinDegrees: number): GlobeFrame {
  const [longitude, latitude] = getRestingCenter(tutor);
  return { center: [longitude + spinDegrees, latitude / 2], restingTutor: null };
}

function calculateFrame([fromLongitude, fromLatitude]: Coordinates, tutor: Tutor, elapsedMs: number): GlobeFrame {
  const [toLongitude, toLatitude] = getRestingCenter(tutor);
  const durationMs = MIN_SPIN_MS + SPIN_MS_PER_DEGREE * Math.abs(toLongitude - fromLongitude);
  if (elapsedMs >= durationMs) {
    return createRestingFrame(tutor);
  }
  const progress = easeOut(elapsedMs / durationMs);
  const longitude = fromLongitude + (toLongitude - fromLongitude) * progress;
  const latitude = fromLatitude + (toLatitude - fromLatitude) * progress;
  return { center: [longitude, latitude], restingTutor: null };
}

/**
 * Turns the globe to the tutor's city, and again whenever the tutor changes. d3-geo cannot run in a worklet,
 * so each frame is a render. Frames follow the elapsed time, so a slow phone skips some and the spin still ends on time.
 */
export function useGlobeSpin(tutor: Tutor, { initialSpinDegrees, onSpinEnd }: SpinOptions): GlobeFrame {
  const isMotionReduced = useReducedMotion();
  const [frame, setFrame] = useState(() => createInitialFrame(tutor, initialSpinDegrees));
  const getCurrentCenter = useEffectEvent(() => frame.center);
  const handleSpinEnd = useEffectEvent(() => onSpinEnd?.());

  useEffect(() => {
    if (isMotionReduced) {
      handleSpinEnd();
      return undefined;
    }
    const startCenter = getCurrentCenter();
    const startedAtMs = performance.now();
    let requestId = requestAnimationFrame(drawFrame);

    function drawFrame(): void {
      const nextFrame = calculateFrame(startCenter, tutor, performance.now() - startedAtMs);
      setFrame(nextFrame);
      if (nextFrame.restingTutor) {
        handleSpinEnd();
      } else {
        requestId = requestAnimationFrame(drawFrame);
      }
    }
    return () => cancelAnimationFrame(requestId);
  }, [isMotionReduced, tutor]);

  return isMotionReduced ? createRestingFrame(tutor) : frame;
}

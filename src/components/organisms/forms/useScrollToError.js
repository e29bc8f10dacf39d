import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// An error sits under its field. This leaves room for the tallest field, the signature pad.
const ERROR_TOP_MARGIN = 190;

function measureTop(view, ancestor) {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/**
 * Scrolls to the topmost field error after each submit of `form`. Returns the refs of the scroll
 * view and of its content, and the value for `FieldErrorRefsContext`.
 */
export function useScrollToError({ submitCount, isSubmitting }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [errorRefs] = useState(() => new Set());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (submitCount === 0 || isSubmitting || errorRefs.size === 0) return;
    const measurements = [...errorRefs].map((ref) => measureTop(ref.current, contentRef.current));
    Promise.all(measurements).then((errorTops) => {
      const y = Math.max(0, Math.min(...errorTops) - ERROR_TOP_MARGIN);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }, [submitCount, isSubmitting, errorRefs, isMotionReduced]);

  return { scrollViewRef, contentRef, errorRefs };
}

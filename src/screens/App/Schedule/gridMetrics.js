import { TOUCH_TARGET_SIZE } from '../../../themes';
import { MIN_BLOCK_MINUTES } from '../../../utils/dayLayout';

export const MINUTE_HEIGHT = TOUCH_TARGET_SIZE / MIN_BLOCK_MINUTES;
export const HOUR_HEIGHT = 60 * MINUTE_HEIGHT;

/** Returns the distance of `minute` from the top of a grid of `hours`. */
export function getMinuteOffset(minute, hours) {
  return (minute - hours[0] * 60) * MINUTE_HEIGHT;
}

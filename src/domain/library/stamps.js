import * as v from 'valibot';

/** A hybrid logical clock value that orders the edits of one record. */
export const StampSchema = v.object({
  time: v.pipe(v.number(), v.safeInteger()),
  writerId: v.string(),
});

/**
 * Returns the stamp of an edit that replaces `previousStamp`. It is greater
 * than `previousStamp` whatever the value of `wallTime`, which only orders
 * edits that were made without knowledge of each other.
 */
export function createStamp({ previousStamp, wallTime, writerId }) {
  const minimumTime = previousStamp ? previousStamp.time + 1 : 0;
  return { time: Math.max(wallTime, minimumTime), writerId };
}

/** Every stamp is later than an undefined `otherStamp`. */
export function isLaterStamp(stamp, otherStamp) {
  if (!otherStamp) {
    return true;
  }
  return stamp.time === otherStamp.time
    ? stamp.writerId > otherStamp.writerId
    : stamp.time > otherStamp.time;
}

/** Half a frame at 30 a second. */
const SAME_MOMENT_MS = 17;
/** A reading trails its depth by the time that the face detector takes. */
const MAPS_KEPT = 12;

/**
 * Joins two streams by their `timeMs`. `onPair` gets each reading, in order, with the `depth` map of the same moment,
 * or null. A reading waits for its map until the next reading comes.
 */
export function createPairing(onPair) {
  let maps = [];
  let waiting = null;

  const mapOf = ({timeMs}) => maps.find((map) => Math.abs(map.timeMs - timeMs) < SAME_MOMENT_MS) ?? null;
  function pass(isLastChance) {
    const depth = waiting && mapOf(waiting);
    if (depth || (waiting && isLastChance)) {
      const reading = waiting;
      waiting = null;
      onPair({...reading, depth});
    }
  }
  return {
    addMap(map) {
      maps = [...maps.slice(1 - MAPS_KEPT), map];
      pass(false);
    },
    /** Passes on the reading that waits, since no other will come. */
    flush: () => pass(true),
    addReading(reading) {
      pass(true);
      waiting = reading;
      pass(false);
    },
  };
}

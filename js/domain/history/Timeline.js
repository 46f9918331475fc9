export const isPrescription = (record) => 'expiryDate' in record;

export const timeOf = (record) => record.takenAt ?? record.createdAt;

/** Two lists that are each newest first, as one. */
export function mergeNewestFirst(measurements, prescriptions) {
  const merged = [];
  let next = 0;
  for (const measurement of measurements) {
    while (next < prescriptions.length && prescriptions[next].createdAt > measurement.takenAt) {
      merged.push(prescriptions[next++]);
    }
    merged.push(measurement);
  }
  return merged.concat(prescriptions.slice(next));
}

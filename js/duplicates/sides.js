/** The keys of the two records in a comparison. */
export const SIDES = ['record', 'duplicate'];
export const SIDE_LABELS = {record: 'Record A', duplicate: 'Record B'};

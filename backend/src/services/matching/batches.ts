/** Learners are read this many at a time, which takes a few milliseconds. */
export const READ_BATCH = 400
/** Proposals are written this many to a transaction, during which a message cannot be stored in SQLite. */
export const PAIR_BATCH = 150

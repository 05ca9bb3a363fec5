/// SQL `LIMIT` of a count that a badge shows, so that its cost does not grow with the table.
pub const MAX_BADGE_COUNT: i64 = 100;

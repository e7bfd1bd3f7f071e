export const BACKUP_APP = 'carb-diary';

/** Raised when an older app would misread the envelope. Records carry their own `format`. */
export const BACKUP_VERSION = 1;

// A backup is ordinary JSON with one record a line, between a first and a last line that end and
// read like these. So it can be written and read a line at a time, whatever its size.
export const OPENING_END = '"records":[';
export const CLOSING = ']}';

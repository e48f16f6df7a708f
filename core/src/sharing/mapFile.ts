export const MAP_FILE_EXTENSION = '.sugarmap';
export const MAP_FILE_MAGIC = [...'SGHM'].map((letter) => letter.charCodeAt(0));
/** Holds for a packed map both as it is and inflated. */
export const MAX_PACKED_BYTES = 4_000_000;

export const isPackedMap = (bytes: Uint8Array): boolean =>
  MAP_FILE_MAGIC.every((byte, at) => bytes[at] === byte);

const MIME_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  txt: 'text/plain',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// Keeps a name that has one user-written part under the 255-byte limit.
const MAX_PART_LENGTH = 48;
const RESERVED_CHARACTERS = /[\p{Cc}\s/\\:*?"<>|#%]+/gu;

function sanitizeNamePart(part) {
  const characters = [...part.replace(RESERVED_CHARACTERS, ' ').trim()];
  return characters.slice(0, MAX_PART_LENGTH).join('').trim();
}

/** Returns `{ name, mimeType }`, with a name that every file system accepts. */
export function createFileMetadata(nameParts, extension) {
  const baseName = nameParts
    .map(sanitizeNamePart)
    .filter(Boolean)
    .join(' - ')
    .replace(/^[.\s]+/, '');
  return { name: `${baseName}.${extension}`, mimeType: MIME_TYPES[extension] };
}

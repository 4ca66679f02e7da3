/** With the extension, at 4 bytes a code point, this stays within a file system's 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'file';
const EXTENSION_PATTERN = /\.([a-z\d]{1,10})$/i;
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|%#]/g;
/** A bidirectional control can display `exe.pdf` for `fdp.exe`. `Cs` is a lone surrogate. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;
const MAX_INPUT_LENGTH = 1024;

/** Returns the extension of `fileName` without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1] ?? '';
}

export function replaceFileExtension(fileName: string, extension: string): string {
  return `${fileName.replace(EXTENSION_PATTERN, '')}.${extension}`;
}

/** Returns `fileName` as one visible path segment that is safe to display and to create. */
export function sanitizeFileName(fileName: string): string {
  const visibleName = fileName
    .slice(-MAX_INPUT_LENGTH)
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .trim();
  const extension = getFileExtension(visibleName);
  const baseName = Array.from(visibleName.replace(EXTENSION_PATTERN, ''))
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return `${baseName || DEFAULT_BASE_NAME}${extension && `.${extension}`}`;
}

type Part = Buffer | string | number;

export function encodeParts(...parts: Part[]) {
  return Buffer.concat(
    parts.map((part) => {
      if (typeof part === 'number') return Buffer.from(part.toString(16).padStart(8, '0'), 'hex');
      return typeof part === 'string' ? Buffer.from(part, 'latin1') : part;
    }),
  );
}

export function buildBox(type: string, ...parts: Part[]) {
  const payload = encodeParts(...parts);
  return encodeParts(payload.length + 8, type, payload);
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b", "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatPixelSize(size: {
  width: number;
  height: number;
}): string {
  return `${size.width} × ${size.height} px`;
}

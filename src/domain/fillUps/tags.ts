export function splitTags(text: string): string[] {
  const tags = text.split(',').map((tag) => tag.trim());
  return [...new Set(tags.filter((tag) => tag !== ''))];
}

export function joinTags(tags: string[]): string {
  return tags.join(', ');
}

export function toggleTag(text: string, tag: string): string {
  const tags = splitTags(text);
  return joinTags(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);
}

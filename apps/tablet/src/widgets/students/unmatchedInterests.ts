import { nameKey } from '@bookcubby/records';
import { quoted } from '@bookcubby/rules';
import { useLibrary } from '@/data';

/** The interests that can earn no points, since no book has them as a tag. */
export function useUnmatchedInterests(interests: readonly string[]): string[] {
  const tags = useLibrary((library) => library.tags());
  return interests.filter((interest) => {
    const key = nameKey(interest);
    return !tags.some((tag) => tag.key === key);
  });
}

export function unmatchedNote(unmatched: readonly string[]): string {
  return `No book is tagged ${unmatched.map(quoted).join(' or ')} yet.`;
}

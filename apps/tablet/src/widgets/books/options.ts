import { LEVELS, type Genre, type Shelf } from '@bookcubby/records';
import type { Option } from '@/components';
import { useLibrary } from '@/data';
import { shelfName } from './wording';

export const EVERY_LEVEL: Option<number>[] = LEVELS.map((level) => ({
  value: level,
  label: String(level),
}));

export const LEVEL_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'No level' },
  ...EVERY_LEVEL,
];

export function genreOption({ id, name }: Genre): Option<string> {
  return { value: id, label: name };
}

export function shelfOption(shelf: Shelf): Option<string> {
  return { value: shelf.id, label: shelfName(shelf) };
}

export function useGenreOptions(): Option<string | null>[] {
  const genres = useLibrary((library) => library.genres());
  return [{ value: null, label: 'No genre' }, ...genres.map(genreOption)];
}

export function useShelfOptions(): Option<string | null>[] {
  const shelves = useLibrary((library) => library.shelves());
  return [{ value: null, label: 'No shelf' }, ...shelves.map(shelfOption)];
}

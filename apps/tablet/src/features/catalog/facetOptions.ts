import type { CopyStatus } from '@bookcubby/records';
import type { Detail, Facet, Term } from '@bookcubby/rules';
import type { Library } from '@bookcubby/store';
import type { Option } from '@/components';
import { genreOption, shelfOption } from '@/widgets/books/options';

const AVAILABILITY: Option<CopyStatus>[] = [
  { value: 'Available', label: 'Available' },
  { value: 'Out', label: 'Checked out' },
  { value: 'Lost', label: 'Has a lost copy' },
  { value: 'Retired', label: 'Has a retired copy' },
];

const MISSING: Option<Detail>[] = [
  { value: 'shelf', label: 'No shelf' },
  { value: 'genre', label: 'No genre' },
  { value: 'level', label: 'No level' },
  { value: 'author', label: 'No author' },
  { value: 'isbn', label: 'No ISBN' },
  { value: 'cover', label: 'No cover' },
];

const termOption = ({ key, name }: Term): Option<string> => ({ value: key, label: name });

interface FacetMenu {
  name: string;
  options: (library: Library) => Option<string>[];
}

export const FACET_MENUS: Record<Facet, FacetMenu> = {
  genre: {
    name: 'Genre',
    options: (library) => library.genres().map(genreOption),
  },
  tag: { name: 'Tag', options: (library) => library.tags().map(termOption) },
  shelf: {
    name: 'Shelf',
    options: (library) => library.shelves().map(shelfOption),
  },
  author: { name: 'Author', options: (library) => library.authors().map(termOption) },
  availability: { name: 'Availability', options: () => AVAILABILITY },
  missing: { name: 'Needs details', options: () => MISSING },
};

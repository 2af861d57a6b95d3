import { headerKey } from '../vocabulary';

const COMMON_GENRES = new Set(
  `fiction, nonfiction, realistic fiction, historical fiction, science fiction, sci-fi, fantasy,
  mystery, mysteries, adventure, humor, horror, poetry, biography, biographies, memoir, classics,
  informational, reference, science, history, sports, folktales, fairy tales, graphic novel,
  graphic novels, comics, picture book, picture books, chapter book, chapter books, board books,
  early readers, easy readers, leveled readers, read-alouds, class sets, series, young adult`
    .split(',')
    .map(headerKey),
);

export function isCommonGenre(text: string): boolean {
  return COMMON_GENRES.has(headerKey(text));
}

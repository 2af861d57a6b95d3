import {
  describeColumns,
  guessBookLayout,
  readBooks,
  withColumn,
  withHeader,
} from '@bookcubby/sheets';
import { firstSheet, titlesOf } from './files';

test.each([
  [
    'Goodreads',
    'Book Id,Title,Author,Author l-f,Additional Authors,ISBN,ISBN13,Bookshelves,Bookshelves with positions,Exclusive Shelf,Private Notes,Read Count,Owned Copies',
    '- title authors - authors isbn isbn tags - - notes - copies',
  ],
  [
    'LibraryThing',
    'Book Id,Title,Primary Author,Primary Author Role,Secondary Author,Comment,Summary,Barcode,Tags,Collections,ISBN,ISBNs,Copies,Lending Patron',
    '- title authors - authors notes - - tags - isbn isbn copies -',
  ],
  [
    'Libib',
    'item_type,title,creators,first_name,last_name,ean_isbn13,upc_isbn10,description,group,tags,notes,age_group,copies',
    '- title authors authorFirst authorLast isbn isbn notes - tags notes - copies',
  ],
  [
    'BookBuddy',
    'Title,Original Title,Subtitle,Author,"Author (Last, First)",Genre,Guided Reading Level,Lexile Measure,ISBN,Category,Quantity,Physical Location',
    'title - subtitle authors - genre level - isbn - copies shelf',
  ],
  [
    'Handy Library',
    'Title,Author,Series,Volume,ISBN,Location,Genres,Copy Index,Comments,Tags,BookShelf',
    'title authors - - isbn shelf genre - notes tags -',
  ],
  [
    'StoryGraph',
    'Title,Authors,Contributors,ISBN/UID,Read Count,Moods,Tags',
    'title authors - isbn - tags tags',
  ],
  [
    'a teacher',
    'BOOK TITLE,Author(s),F&P Level,Bin #,# of Copies,Genre/Topic',
    'title authors level shelf copies genre',
  ],
  ['Spanish', 'Título,Autor/a,Género,Ubicación,Ejemplares', 'title authors genre shelf copies'],
  ['French', 'Titre,Auteur,Mots-clés,Étagère,Quantité', 'title authors tags shelf copies'],
  ['German', 'Titel,Verfasser,Regal,Anzahl,Bemerkungen', 'title authors shelf copies notes'],
  ['Dutch', 'Titel,Schrijver,Kast,Aantal', 'title authors shelf copies'],
  ['Portuguese', 'Livro,Autora,Gênero,Prateleira,Quantidade', 'title authors genre shelf copies'],
])('headers are recognized: %s', async (_, headers, fields) => {
  const { columns } = guessBookLayout(await firstSheet(headers));
  expect(columns.map((field) => field ?? '-').join(' ')).toBe(fields);
});

test('a column in use wins over a better-named empty one', async () => {
  const sheet = await firstSheet(
    'Title,Guided Reading Level,Lexile,Barcode\nHoles,,660,9780440414803',
  );
  expect(guessBookLayout(sheet)).toEqual({
    headerRow: 0,
    columns: ['title', null, 'level', 'isbn'],
    levelScale: 'lexile',
  });
});

test('a header in unknown words is not taken for a book', async () => {
  const sheet = await firstSheet(
    'Titolo,Autore,Copie\nPinocchio,Carlo Collodi,2\nCuore,Edmondo De Amicis,1',
  );
  expect(guessBookLayout(sheet)).toMatchObject({
    headerRow: 0,
    columns: ['title', 'authors', null],
  });
});

describe('a file with no header', () => {
  const text =
    'Louis Sachar,Holes,9780440414803,V,Mystery,660\nGary Paulsen,Hatchet,,R,Adventure,1020';
  let sheet, layout;

  beforeAll(async () => {
    sheet = await firstSheet(text);
    layout = guessBookLayout(sheet);
  });

  test('has its plain columns guessed', () => {
    expect(layout).toEqual({
      headerRow: null,
      columns: ['authors', 'title', 'isbn', 'level', 'genre', null],
      levelScale: 'letters',
    });
    expect(describeColumns(sheet, layout)[1]).toEqual({
      name: 'Column B',
      samples: ['Holes', 'Hatchet'],
    });
  });

  test('lets the teacher move the level, whose scale follows', () => {
    expect(withColumn(sheet, layout, 5, 'level')).toMatchObject({
      columns: ['authors', 'title', 'isbn', null, 'genre', 'level'],
      levelScale: 'lexile',
    });
  });

  test('lets several columns hold tags', () => {
    const tagged = withColumn(sheet, withColumn(sheet, layout, 3, 'tags'), 4, 'tags');
    expect(readBooks(sheet, tagged).books[0].tags).toEqual(['V', 'Mystery']);
  });

  test('can be given a header and have it taken away again', () => {
    const headed = withHeader(sheet, layout, true);
    expect(titlesOf(readBooks(sheet, headed))).toEqual(['Hatchet']);
    expect(describeColumns(sheet, headed)[1].name).toBe('Holes');
    expect(withHeader(sheet, headed, false)).toEqual(layout);
  });

  test('gives no books without a title column', () => {
    expect(readBooks(sheet, withColumn(sheet, layout, 1, null)).books).toEqual([]);
  });

  test('keeps a first row that happens to hold header words', async () => {
    const books = await firstSheet(
      'Holes,Louis Sachar,Book,Basket\nHatchet,Gary Paulsen,Book,Shelf',
    );
    expect(titlesOf(readBooks(books, guessBookLayout(books)))).toEqual(['Holes', 'Hatchet']);
  });
});

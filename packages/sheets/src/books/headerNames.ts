import { headerKey, vocabulary } from '../vocabulary';
import type { BookField } from './fields';

// Each list runs: English, then Spanish, French, German, Dutch and Portuguese.

/** Headers that are rivals for a field: only the best of them is taken. */
export const matchMainHeader = vocabulary<BookField>({
  title: `title, book title, titles, book titles, title of book, title of the book, book name,
    name of book, name of the book, full title, item title, título, título del libro, titre,
    titre du livre, titel, buchtitel, boektitel, título do livro, book, books, libro, livre, buch,
    boek, livro, obra, name, nombre, nom, naam, nome`,
  subtitle: 'subtitle, subtítulo, sous-titre, untertitel, ondertitel',
  authors: `author, authors, author name, author names, authors name, book author, primary author,
    main author, author 1, creators, creator, writer, written by, by, autor, autora, autores,
    auteur, auteurs, autrice, autorin, autoren, verfasser, schrijver, author l-f`,
  authorFirst: `author first name, authors first name, author first, first name, first, prénom,
    prénom auteur, vorname, voornaam`,
  authorLast: `author last name, authors last name, author last, author surname, last name, last,
    surname, apellido, apellidos, nom auteur, nachname, achternaam, sobrenome`,
  genre: `genre, genres, book genre, main genre, género, géneros, gattung, category, categories,
    categoría, catégorie, kategorie, literature type, soort`,
  shelf: `shelf code, shelf, shelf location, location, physical location, book location, bin,
    book bin, bin number, shelf number, shelf no, shelf name, basket, tub, box, bookshelf, bookcase,
    estante, estantería, ubicación, étagère, emplacement, rayon, bac, regal, standort, plank, kast,
    locatie, prateleira, localização`,
  shelfLabel: 'shelf label',
  level: `reading level, level, guided reading level, guided reading, guided level, gr level, grl,
    f&p, f&p level, fountas & pinnell, fountas and pinnell, fountas & pinnell level, book level,
    reading lvl, lvl,
    ar level, ar, ar book level, ar reading level, atos, atos level, atos book level, lexile,
    lexile level, lexile measure, lexile score, grade level equivalent, grade equivalent,
    grade level, grade, nivel, nivel de lectura, niveau, niveau de lecture, lesestufe, leseniveau,
    stufe, leesniveau, nível de leitura, grado`,
  copies: `copies, total copies, number of copies, no of copies, # of copies, num copies,
    copy count, owned copies, copies owned, quantity, qty, count, how many, number in, ejemplares,
    copias, cantidad, exemplaires, nombre d'exemplaires, quantité, exemplare, anzahl, exemplaren,
    aantal, exemplares, quantidade`,
});

const matchAddingHeader = vocabulary<BookField>({
  authors: 'additional authors, other authors, secondary author, co-author, author 2, author 3',
  isbn: 'ean, ean13',
  tags: `tags, tag, keywords, subject, subjects, topic, topics, theme, themes, bookshelves, moods,
    etiquetas, tema, temas, palabras clave, mots-clés, mots-clefs, schlagwörter, schlagworte,
    stichwörter, thema, themen, trefwoorden, onderwerp, palavras-chave, assunto, assuntos`,
  notes: `notes, note, teacher notes, private notes, comments, comment, private comment, remarks,
    description, notas, comentarios, observaciones, descripción, remarques, commentaire,
    commentaires, notizen, bemerkung, bemerkungen, anmerkungen, beschreibung, notities,
    opmerkingen, beschrijving, observações, descrição`,
});

/** The field of a header that adds to it, so that every such column is taken. */
export function addingField(header: string): BookField | null {
  if (/^[a-z]{0,12}isbn[a-z]{0,8}(?:1[03]){0,2}[a-z]{0,8}$/.test(headerKey(header))) return 'isbn';
  return matchAddingHeader(header)?.meaning ?? null;
}

export function fieldOfHeader(header: string): BookField | null {
  return matchMainHeader(header)?.meaning ?? addingField(header);
}

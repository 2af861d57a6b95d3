/** Released. A change to the tables is a new migration, never an edit here. */
export const firstRelease = [
  `CREATE TABLE genres (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL COLLATE NOCASE UNIQUE CHECK (name <> '')
  ) STRICT`,

  `CREATE TABLE shelves (
    id TEXT PRIMARY KEY,
    code TEXT NOT NULL COLLATE NOCASE UNIQUE CHECK (length(code) BETWEEN 1 AND 8),
    label TEXT NOT NULL,
    capacity INTEGER CHECK (capacity > 0)
  ) STRICT`,
  `CREATE TABLE shelfGenres (
    shelfId TEXT NOT NULL REFERENCES shelves ON DELETE CASCADE,
    genreId TEXT NOT NULL REFERENCES genres DEFERRABLE INITIALLY DEFERRED,
    position INTEGER NOT NULL,
    PRIMARY KEY (shelfId, genreId)
  ) STRICT`,
  `CREATE INDEX shelfGenresByGenre ON shelfGenres (genreId)`,

  `CREATE TABLE books (
    id TEXT PRIMARY KEY,
    isbn13 TEXT UNIQUE CHECK (length(isbn13) = 13),
    title TEXT NOT NULL CHECK (title <> ''),
    authors TEXT NOT NULL CHECK (json_type(authors) = 'array'),
    genreId TEXT REFERENCES genres DEFERRABLE INITIALLY DEFERRED,
    tags TEXT NOT NULL CHECK (json_type(tags) = 'array'),
    shelfId TEXT REFERENCES shelves DEFERRABLE INITIALLY DEFERRED,
    readingLevel INTEGER CHECK (readingLevel BETWEEN 1 AND 10),
    coverUri TEXT,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL CHECK (deleted IN (0, 1))
  ) STRICT`,
  `CREATE INDEX booksByGenre ON books (genreId)`,
  `CREATE INDEX booksByShelf ON books (shelfId)`,

  `CREATE TABLE copies (
    id TEXT PRIMARY KEY,
    bookId TEXT NOT NULL REFERENCES books DEFERRABLE INITIALLY DEFERRED,
    copyNumber INTEGER NOT NULL CHECK (copyNumber > 0),
    status TEXT NOT NULL CHECK (status IN ('Available', 'Out', 'Lost', 'Retired')),
    UNIQUE (bookId, copyNumber)
  ) STRICT`,

  `CREATE TABLE students (
    id TEXT PRIMARY KEY,
    displayName TEXT NOT NULL CHECK (displayName <> ''),
    classGroup TEXT,
    comfortLevel INTEGER NOT NULL CHECK (comfortLevel BETWEEN 1 AND 10),
    interests TEXT NOT NULL CHECK (json_type(interests) = 'array'),
    notes TEXT NOT NULL,
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    deleted INTEGER NOT NULL CHECK (deleted IN (0, 1))
  ) STRICT`,
  `CREATE TABLE studentGenres (
    studentId TEXT NOT NULL REFERENCES students ON DELETE CASCADE,
    genreId TEXT NOT NULL REFERENCES genres DEFERRABLE INITIALLY DEFERRED,
    position INTEGER NOT NULL,
    PRIMARY KEY (studentId, genreId)
  ) STRICT`,
  `CREATE INDEX studentGenresByGenre ON studentGenres (genreId)`,

  `CREATE TABLE loans (
    id TEXT PRIMARY KEY,
    copyId TEXT NOT NULL REFERENCES copies DEFERRABLE INITIALLY DEFERRED,
    studentId TEXT NOT NULL REFERENCES students DEFERRABLE INITIALLY DEFERRED,
    checkedOutAt TEXT NOT NULL,
    dueDate TEXT NOT NULL CHECK (dueDate IS date(dueDate)),
    returnedAt TEXT,
    status TEXT NOT NULL CHECK (status IN ('Open', 'Returned', 'Lost')),
    extensions INTEGER NOT NULL CHECK (extensions BETWEEN 0 AND 3),
    CHECK ((status = 'Returned') = (returnedAt IS NOT NULL))
  ) STRICT`,
  `CREATE UNIQUE INDEX oneUnreturnedLoanPerCopy ON loans (copyId) WHERE returnedAt IS NULL`,
  `CREATE INDEX loansByCopy ON loans (copyId)`,
  `CREATE INDEX loansByStudent ON loans (studentId)`,
  `CREATE INDEX loansByReturn ON loans (returnedAt)`,

  `CREATE TABLE dismissedSuggestions (
    id TEXT PRIMARY KEY,
    bookId TEXT NOT NULL REFERENCES books DEFERRABLE INITIALLY DEFERRED,
    toShelfId TEXT NOT NULL REFERENCES shelves DEFERRABLE INITIALLY DEFERRED,
    dismissedAt TEXT NOT NULL,
    UNIQUE (bookId, toShelfId)
  ) STRICT`,
  `CREATE INDEX dismissedSuggestionsByShelf ON dismissedSuggestions (toShelfId)`,

  `CREATE TABLE preferences (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_type(value) = 'object')
  ) STRICT`,
];

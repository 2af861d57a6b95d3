import { sampleIsbn } from '../sample/isbns';
import { choose, pick, scan, see, tab, tick, type, type Scenes, type Step } from './scene';

const BOOK_LIST = `Title,Author,Genre,Level,Location,Copies,ISBN
Stone Fox,John Reynolds Gardiner,Adventure/Dogs,P,ADV,3,
"Roll of Thunder, Hear My Cry","Taylor, Mildred D.",Historical Fiction,W,HIS,2,9.78014E+12
Tuck Everlasting,Natalie Babbitt,Fantasy/Classic,W,Read-aloud basket,1,
Stone Fox,John Reynolds Gardiner,Adventure,P,ADV,1,
Holes,Louis Sachar,Mystery,V,MYS,1,
The Magic Finger,Roald Dahl,Humor,N,Read-aloud basket,2,0-590-43506-X
,Judy Blume,Humor,Q,,1,`;

const book = (title: string): Step[] => [type(/^Search/, title), new RegExp(`^${title}`)];
const student = (name: string): Step[] => [
  tab('Students'),
  type('Search by name', name),
  new RegExp(`^${name}`),
];
const scanBook = (title: string): Step => scan(sampleIsbn(title));
const addScanned = (isbn: string, title: string, author: string): Step[] => [
  scan(isbn),
  type('Title', title),
  type('Authors', `${author};`),
];
const selecting = [tick('Select'), tick(/^Amari/), tick(/^Because/)];
const managing = ['Library menu', /^Manage/];
const checkout = [tab('Circulation'), 'Check out'];
const handedOver = [
  ...checkout,
  'Hand to student',
  type('New PIN', '2468'),
  type('Repeat PIN', '2468'),
  'Save PIN',
  see('Tap your name'),
];
const denyCamera: Step = ({ page }) => page.evaluate('bookcubby.camera = "denied"');
const pickOwnBackup: Step = async (teacher) => {
  const { name, content } = await teacher.receiveFile(/^Export a backup/);
  await teacher.pickFile(/^Import a backup/, name, content);
};

/** Scenes on a new install. */
export const EMPTY_SCENES: Scenes = {
  library: [],
  students: [tab('Students')],
  circulation: [tab('Circulation')],
  checkout,
  'quick-return': [tab('Circulation'), 'Quick Return'],
  shelves: [tab('Shelves')],
  'shelf-review': [tab('Shelves'), 'Review'],
  'add-book': ['Add Book', type('ISBN', '123'), 'Save'],
  scan: ['Scan ISBN', scan('051000000675')],
  'camera-denied': [denyCamera, 'Scan ISBN'],
  'unreadable-sheet': [
    pick(/^Import a spreadsheet/, 'list.pdf', '%PDF-1.7'),
    see('can’t be imported'),
  ],
  'unreadable-backup': [pick(/^Import a backup/, 'notes.json', '[]'), see('could not be read')],
};

/** Scenes in the sample classroom. */
export const SAMPLE_SCENES: Scenes = {
  library: [],
  'library-grid': ['Show as grid'],
  'library-menu': ['Library menu'],
  'no-match': [type(/^Search/, 'zzz')],
  filter: ['Tag', tick(/^family/)],
  sort: [/^Sort/],
  'book-detail': [/^Because/],
  'book-history': [/^Because/, /^Checkout history/],
  'move-shelf': [/^Because/, 'Move shelf'],
  'copy-menu': [/^Because/, /^Copy 3/],
  'edit-book': [/^Because/, 'Edit'],
  'capture-cover': ['Add Book', 'Add cover'],
  'new-genre': ['Add Book', 'New genre'],
  'similar-books': ['Scan ISBN', scan('9780064400558'), type('Title', 'wolf')],
  discard: ['Add Book', type('Title', 'Stone Fox'), 'Cancel'],
  'delete-blocked': [/^Because/, 'Edit', 'Delete'],
  'scan-a-box': [
    'Scan ISBN',
    ...addScanned('9780064400558', 'Encyclopedia Brown', 'Donald J. Sobol'),
    choose('Genre', 'Mystery'),
    choose('Shelf', 'MYS · Blue bin'),
    choose('Reading level', '4'),
    type('Tags', 'puzzles, series,'),
    'Save and scan next',
    ...addScanned('9780590435062', 'Cam Jansen', 'David A. Adler'),
    'Save and scan next',
    ...addScanned('9780140013993', 'The Absent Author', 'Ron Roy'),
  ],
  'scan-known': ['Scan ISBN', scanBook('Holes')],
  select: selecting,
  'bulk-tags': [...selecting, 'Set tags'],
  'bulk-delete': [...selecting, 'Delete selected'],
  manage: managing,
  'manage-menu': [...managing, /^Fantasy/],
  rename: [...managing, /^Fantasy/, 'Rename'],
  import: ['Library menu', pick(/^Import a/, 'Room 12 books.csv', BOOK_LIST), see('Stone Fox')],
  students: [tab('Students')],
  'student-detail': [tab('Students'), /^Amara/],
  'student-form': [...student('Luis'), 'Edit'],
  'add-class': [
    tab('Students'),
    'Add a class',
    type('Names', 'Ada Q.\nMaya R.\nBen U.\nBen U.'),
    'Room 12',
  ],
  'find-books': [...student('Maya'), 'Find Books'],
  'score-breakdown': [...student('Maya'), 'Find Books', /^Score/],
  circulation: [tab('Circulation')],
  'returned-today': [tab('Circulation'), tab('Returned today')],
  'loan-menu': [tab('Circulation'), /days overdue$/],
  'due-date': [...checkout, /^Due/],
  'checkout-names': checkout,
  checkout: [...checkout, /^Maya/, scanBook('Holes'), scanBook('Shiloh')],
  'checkout-snags': [...checkout, /^Eli/, scanBook('One Crazy Summer'), scan('9780064400558')],
  'choose-pin': [...checkout, 'Hand to student'],
  'handed-over': handedOver,
  'enter-pin': [...handedOver, 'Teacher'],
  'quick-return': [tab('Circulation'), 'Quick Return', scanBook('Because of Winn-Dixie')],
  'whose-copy': [
    ...book('Because'),
    'Check out',
    /^Eli/,
    'Check out 1 book',
    'Done',
    'Hide message',
    tab('Circulation'),
    'Quick Return',
    scanBook('Because of Winn-Dixie'),
  ],
  shelves: [tab('Shelves')],
  'shelf-detail': [tab('Shelves'), /^ANI/],
  'shelf-form': [tab('Shelves'), /^ANI/, 'Edit'],
  'shelf-delete': [tab('Shelves'), /^ANI/, 'Delete'],
  'shelf-review': [tab('Shelves'), 'Review'],
  'give-shelf': [tab('Shelves'), 'Review', /^Science Fiction/],
  settings: [tab('Settings')],
  reset: [tab('Settings'), /^Reset/],
  restore: [tab('Settings'), pickOwnBackup, see('Back up first')],
  licenses: [tab('Settings'), /^Licenses/],
};

/** Scenes with a 200-character title, eight authors and thirty tags. */
export const EXTREME_SCENES: Scenes = {
  library: [],
  'library-grid': ['Show as grid'],
  'book-detail': book('An Absolutely'),
  'edit-book': [...book('An Absolutely'), 'Edit'],
  'delete-blocked': [...book('An Absolutely'), 'Edit', 'Delete'],
  'student-detail': student('Aarav'),
  'find-books': [...student('Aarav'), 'Find Books'],
  circulation: [tab('Circulation'), type('Search book or student', 'Aarav')],
  checkout: [...book('An Absolutely'), 'Check out'],
  shelves: [tab('Shelves')],
};

/** Each set of scenes, with the query that opens its library. */
export const TOURS = [
  { name: 'empty', query: '', scenes: EMPTY_SCENES },
  { name: 'sample', query: '?sample', scenes: SAMPLE_SCENES },
  { name: 'extremes', query: '?sample=extremes', scenes: EXTREME_SCENES },
];

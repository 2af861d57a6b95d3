export const SAMPLE_SHELVES = [
  { code: 'ADV', label: 'Under the map', genres: ['Adventure'], capacity: 20 },
  { code: 'ANI', label: 'Window bin', genres: ['Animals'], capacity: 24 },
  { code: 'FAN-1', label: 'Tall case, top', genres: ['Fantasy'], capacity: 16 },
  { code: 'FAN-2', label: 'Tall case, bottom', genres: ['Fantasy', 'Poetry'], capacity: 24 },
  { code: 'GRA', label: 'Spinner rack', genres: ['Graphic Novels'], capacity: 20 },
  { code: 'HIS', label: 'By the globe', genres: ['Historical Fiction'], capacity: 20 },
  { code: 'MYS', label: 'Blue bin', genres: ['Mystery'], capacity: 20 },
  { code: 'REA', label: 'Reading corner', genres: ['Realistic Fiction'], capacity: null },
];

/** Invented children: name | level | favorite genres | interests. */
export const SAMPLE_STUDENTS: Record<string, string> = {
  'Room 12': `
    Maya R. | 4 | Mystery, Animals | dogs, friendship, puzzles
    Theo K. | 5 | Historical Fiction | music, war
    Amara O. | 3 | Graphic Novels | school, funny
    Luis P. | 6 | Adventure | survival, nature, soccer
    Noor H. | 6 | Poetry, Realistic Fiction | family, art
    Sam W. | 3 | Graphic Novels, Science Fiction | robots, space
    Ivy C. | 6 | Mystery, Fantasy | puzzles, magic
    Jonah B. | 4 | Animals | dogs, wolves
    Priya S. | 7 | Fantasy | dragons, myths, books
    Eli T. | 2 | Graphic Novels | funny, dogs
    Zoë M. | 5 | Realistic Fiction | sports, friendship
    Kenji A. | 5 | Science Fiction, Adventure | robots
    Rosa D. | 4 | Fantasy | fairy tales, horses
    Owen L. | 4 | | `,
  'Room 14': `
    Hana Y. | 7 | Mystery | art, puzzles
    Marcus J. | 5 | Realistic Fiction, Poetry | sports
    Lucía F. | 6 | Historical Fiction | family, moving
    Finn G. | 3 | Animals | farm, funny
    Aaliyah N. | 6 | Fantasy | magic, series
    Dmitri V. | 5 | Adventure | ocean, survival
    Grace E. | 4 | Animals, Poetry | dogs, music
    Tariq I. | 8 | Science Fiction | space, math`,
};

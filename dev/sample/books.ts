/** By genre: title | author | level | copies | tags. The levels and tags are made up. */
export const SAMPLE_BOOKS: Record<string, string> = {
  Animals: `
    Because of Winn-Dixie | Kate DiCamillo | 4 | 3 | dogs, friendship, moving
    Charlotte’s Web | E. B. White | 4 | 4 | farm, friendship, classic
    Shiloh | Phyllis Reynolds Naylor | 5 | 2 | dogs, award winner
    The One and Only Ivan | Katherine Applegate | 4 | 3 | friendship, art, award winner
    Pax | Sara Pennypacker | 6 | 1 | foxes, war, friendship
    The Cricket in Times Square | George Selden | 5 | 1 | music, friendship, classic
    Where the Red Fern Grows | Wilson Rawls | 7 | 1 | dogs, classic
    Mr. Popper’s Penguins | Richard Atwater | 4 | 2 | funny, classic
    A Wolf Called Wander | Rosanne Parry | 5 | 1 | wolves, survival
    The Mouse and the Motorcycle | Beverly Cleary | 3 | 2 | funny, classic`,
  Fantasy: `
    The Borrowers | Mary Norton | 5 | 1 | classic, family
    Inkheart | Cornelia Funke | 7 | 1 | magic, books
    The Lightning Thief | Rick Riordan | 6 | 3 | myths, series, funny
    Where the Mountain Meets the Moon | Grace Lin | 5 | 2 | dragons, family
    The Girl Who Drank the Moon | Kelly Barnhill | 7 | 1 | magic, dragons, award winner
    Harry Potter and the Sorcerer’s Stone | J. K. Rowling | 6 | 3 | magic, school, series
    Matilda | Roald Dahl | 5 | 2 | school, books, funny
    Ella Enchanted | Gail Carson Levine | 5 | 1 | magic, fairy tales
    The Tale of Despereaux | Kate DiCamillo | 5 | 2 | fairy tales, award winner
    My Father’s Dragon | Ruth Stiles Gannett | 3 | 1 | dragons, classic
    The Phantom Tollbooth | Norton Juster | 7 | 1 | puzzles, math, funny
    Amari and the Night Brothers | B. B. Alston | 6 | 1 | magic, series`,
  Mystery: `
    The Westing Game | Ellen Raskin | 6 | 2 | puzzles, award winner
    Holes | Louis Sachar | 6 | 2 | friendship, award winner
    Hoot | Carl Hiaasen | 6 | 1 | nature, moving, funny
    Bunnicula | Deborah Howe; James Howe | 4 | 2 | dogs, friendship, funny
    Escape from Mr. Lemoncello’s Library | Chris Grabenstein | 5 | 2 | puzzles, books, series
    Chasing Vermeer | Blue Balliett | 6 | 1 | art, puzzles
    The Boxcar Children | Gertrude Chandler Warner | 3 | 2 | family, dogs, series
    Nate the Great | Marjorie Weinman Sharmat | 2 | 1 | dogs, series
    The Parker Inheritance | Varian Johnson | 6 | 1 | puzzles, civil rights`,
  'Historical Fiction': `
    Bud, Not Buddy | Christopher Paul Curtis | 5 | 1 | music, family, award winner
    Esperanza Rising | Pam Muñoz Ryan | 6 | 2 | family, moving, farm
    Number the Stars | Lois Lowry | 5 | 3 | war, friendship, award winner
    Sarah, Plain and Tall | Patricia MacLachlan | 3 | 1 | family, farm
    One Crazy Summer | Rita Williams-Garcia | 6 | 1 | civil rights, family
    A Single Shard | Linda Sue Park | 7 | 1 | art, award winner
    The War That Saved My Life | Kimberly Brubaker Bradley | 6 | 1 | war, horses
    The Birchbark House | Louise Erdrich | 6 | 1 | family, nature`,
  'Graphic Novels': `
    El Deafo | Cece Bell | 3 | 2 | school, friendship
    New Kid | Jerry Craft | 4 | 3 | school, art, award winner
    Smile | Raina Telgemeier | 3 | 3 | school, family
    Dog Man | Dav Pilkey | 2 | 4 | dogs, funny, series
    Roller Girl | Victoria Jamieson | 4 | 1 | sports, friendship
    The Stonekeeper | Kazu Kibuishi | 3 | 2 | magic, robots, series
    Zita the Spacegirl | Ben Hatke | 3 | 1 | space, robots`,
  'Realistic Fiction': `
    Frindle | Andrew Clements | 4 | 1 | school, funny
    Wonder | R. J. Palacio | 6 | 4 | school, friendship
    Front Desk | Kelly Yang | 5 | 2 | family, moving
    Ghost | Jason Reynolds | 5 | 2 | sports, series
    Ramona Quimby, Age 8 | Beverly Cleary | 4 | 1 | school, family, funny
    Out of My Mind | Sharon M. Draper | 5 | 1 | school
    Merci Suárez Changes Gears | Meg Medina | 6 | 1 | family, sports, award winner
    Fish in a Tree | Lynda Mullaly Hunt | 5 | 1 | school, art`,
  Adventure: `
    Hatchet | Gary Paulsen | 6 | 5 | survival, nature
    My Side of the Mountain | Jean Craighead George | 6 | 1 | survival, nature, classic
    Island of the Blue Dolphins | Scott O’Dell | 6 | 1 | survival, dogs, ocean
    The Wild Robot | Peter Brown | 4 | 3 | robots, nature, survival
    Nim’s Island | Wendy Orr | 4 | 1 | ocean, survival`,
  Poetry: `
    Brown Girl Dreaming | Jacqueline Woodson | 6 | 2 | family, civil rights, award winner
    Where the Sidewalk Ends | Shel Silverstein | 3 | 2 | funny, classic
    Love That Dog | Sharon Creech | 4 | 1 | dogs, school
    The Crossover | Kwame Alexander | 6 | 2 | sports, family, award winner
    Inside Out & Back Again | Thanhhà Lại | 5 | 1 | moving, war`,
  'Science Fiction': `
    A Wrinkle in Time | Madeleine L’Engle | 7 | 2 | space, family, classic
    The City of Ember | Jeanne DuPrau | 6 | 1 | puzzles, series
    The Last Cuentista | Donna Barba Higuera | 8 | 1 | space, award winner`,
};

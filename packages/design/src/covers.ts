/** Each has a lightness at which white text is readable, and is kept for one common genre. */
export const COVER_HUES = [
  { hue: 148, lightness: 31, genreStem: 'animal' },
  { hue: 286, lightness: 38, genreStem: 'fantasy' },
  { hue: 20, lightness: 39, genreStem: 'adventure' },
  { hue: 196, lightness: 35, genreStem: 'realistic' },
  { hue: 346, lightness: 39, genreStem: 'histor' },
  { hue: 42, lightness: 32, genreStem: 'graphic' },
  { hue: 240, lightness: 42, genreStem: 'myster' },
  { hue: 174, lightness: 30, genreStem: 'science' },
  { hue: 318, lightness: 37, genreStem: 'poe' },
  { hue: 216, lightness: 40, genreStem: 'nonfiction' },
  { hue: 96, lightness: 29, genreStem: 'humor' },
  { hue: 262, lightness: 43, genreStem: 'biograph' },
  { hue: 2, lightness: 41, genreStem: 'picture' },
] as const;

const SHAPES = ['moon', 'arch', 'diamond', 'hills'] as const;
export type CoverShape = (typeof SHAPES)[number];

export interface CoverColors {
  top: string;
  bottom: string;
  /** A little different for each title, so that a shelf of one genre is not one block. */
  spine: string;
}

function pick<Item>(items: readonly Item[], text: string): Item {
  let hash = 0;
  for (let i = 0; i < text.length; i++) hash = (hash * 31 + text.charCodeAt(i)) % 65521;
  return items[hash % items.length]!;
}

/** Books of one genre share a hue. A book with no genre takes a grayer one from its title. */
export function coverColors(genre: string | undefined, title: string): CoverColors {
  const name = genre?.toLowerCase();
  const { hue, lightness } =
    COVER_HUES.find(({ genreStem }) => name?.startsWith(genreStem)) ??
    pick(COVER_HUES, name ?? title);
  const saturation = genre ? 54 : 24;
  return {
    top: `hsl(${hue}, ${saturation}%, ${lightness}%)`,
    bottom: `hsl(${(hue + 12) % 360}, ${saturation}%, ${lightness - 15}%)`,
    spine: `hsl(${hue}, ${saturation}%, ${lightness + pick([0, 6, 13], title)}%)`,
  };
}

export function coverShape(title: string): CoverShape {
  return pick(SHAPES, title);
}

/** How tall a book stands on a drawn shelf, as a share of the shelf's height. */
export function spineHeight(title: string): number {
  return pick([0.68, 0.76, 0.82, 0.9, 1], title);
}

import { counted, countFacet, needsDetails, type Facet } from '@bookcubby/rules';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { Chip, ChipBar, PickManySheet, Stack } from '@/components';
import { useLibrary, useStore } from '@/data';
import { selectBooks, stopSelecting, useBookSelection } from '@/state/bookSelection';
import { clearFilters, setFilter, useCatalogQuery } from '@/state/catalogQuery';
import { FACET_MENUS } from './facetOptions';

export const FilterChips = memo(function FilterChips(): ReactNode {
  const filters = useCatalogQuery((query) => query.filters);
  const isSelecting = useBookSelection(({ ids }) => ids !== null);
  const entries = useLibrary((library) => library.catalog());
  const incomplete = useMemo(() => entries.filter(needsDetails).length, [entries]);
  return (
    <ChipBar>
      {Object.values(filters).some((values) => values.length) && (
        <Chip icon="close" label="Clear filters" onPress={clearFilters} />
      )}
      {filters.author && <FacetChip facet="author" />}
      <FacetChip facet="genre" />
      <FacetChip facet="tag" />
      <FacetChip facet="shelf" />
      <FacetChip facet="availability" />
      <FacetChip
        facet="missing"
        count={incomplete || undefined}
        detail={`${counted(incomplete, 'book lacks', 'books lack')} a shelf, genre, level or author.`}
      />
      <Stack grow />
      <Chip
        kind="toggle"
        icon="select"
        label="Select"
        active={isSelecting}
        onPress={isSelecting ? stopSelecting : () => selectBooks([])}
      />
    </ChipBar>
  );
});

interface FacetProps {
  facet: Facet;
  count?: number;
  detail?: string;
}

function FacetChip({ facet, count, detail }: FacetProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = useCatalogQuery((query) => query.filters[facet]) ?? [];
  const { name, options } = FACET_MENUS[facet];
  const onlyChoice = useLibrary((library) =>
    chosen.length === 1
      ? options(library).find(({ value }) => value === chosen[0])?.label
      : undefined,
  );
  return (
    <>
      <Chip
        kind="menu"
        label={chosen.length ? `${name}: ${onlyChoice ?? chosen.length}` : name}
        count={chosen.length ? undefined : count}
        active={chosen.length > 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FacetSheet facet={facet} detail={detail} onClose={() => setOpen(false)} />}
    </>
  );
}

function FacetSheet({ facet, ...sheet }: FacetProps & { onClose: () => void }): ReactNode {
  const store = useStore();
  const { text, filters } = useCatalogQuery();
  const { name, options } = FACET_MENUS[facet];
  // Only this facet can change while its sheet is open, and its own choices don't affect its counts.
  const [choices] = useState(() => {
    const counts = countFacet(store.search(text), facet, filters);
    return options(store.library).map((option) => ({
      ...option,
      count: counts.get(option.value) ?? 0,
    }));
  });
  return (
    <PickManySheet
      title={name}
      choices={choices}
      emptyMessage={`No book has a ${name.toLowerCase()} yet. Edit a book to give it one.`}
      values={filters[facet] ?? []}
      onChange={(values) => setFilter(facet, values)}
      {...sheet}
    />
  );
}

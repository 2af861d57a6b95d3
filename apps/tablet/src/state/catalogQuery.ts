import type { CatalogFilters, Facet } from '@bookcubby/rules';
import { create } from 'zustand';

interface CatalogQuery {
  text: string;
  filters: CatalogFilters;
}

export const useCatalogQuery = create<CatalogQuery>(() => ({ text: '', filters: {} }));

export function setSearchText(text: string): void {
  useCatalogQuery.setState({ text });
}

export function setFilter(facet: Facet, values: readonly string[]): void {
  useCatalogQuery.setState(({ filters }) => ({ filters: { ...filters, [facet]: values } }));
}

export function resetCatalogQuery(filters: CatalogFilters = {}): void {
  useCatalogQuery.setState({ text: '', filters });
}

export function clearFilters(): void {
  useCatalogQuery.setState({ filters: {} });
}

/** A value worked out when first asked for, and again only once a source is another object. */
export function derived<const Sources extends readonly unknown[], Value>(
  readSources: () => Sources,
  compute: (sources: Sources) => Value,
): () => Value {
  let last: { sources: Sources; value: Value } | undefined;
  return () => {
    const sources = readSources();
    if (!last?.sources.every((source, i) => source === sources[i])) {
      last = { sources, value: compute(sources) };
    }
    return last.value;
  };
}

/** A value worked out when first asked for, and again only once its source is another object. */
export function derived<Source, Value>(
  readSource: () => Source,
  compute: (source: Source) => Value,
): () => Value {
  let last: { source: Source; value: Value } | undefined;
  return () => {
    const source = readSource();
    if (!last || last.source !== source) last = { source, value: compute(source) };
    return last.value;
  };
}

/** A list of genres, kept in a table of its own so that the database checks each one. */
interface GenreLinks {
  table: string;
  ownerColumn: string;
}

/** How a record's field is stored. A column has its field's name. */
type Storage = 'plain' | 'boolean' | 'json' | GenreLinks;

/**
 * The statements for one kind of record. Rows cross to and from SQLite as one JSON text, which
 * costs a single native call however many there are, and keeps users' text out of the SQL.
 */
export interface Entity {
  /** Gives one row whose `records` is a JSON array. A WHERE clause may follow. */
  select: string;
  /** Each takes a JSON array of records. */
  upsert: string[];
  /** Takes a JSON array of ids. */
  remove: string;
  removeAll: string;
}

export function entity<Row>(table: string, layout: Record<keyof Row, Storage>): Entity {
  const fields = Object.entries<Storage>(layout);
  const columns = fields.flatMap(([field, storage]) => (typeof storage === 'string' ? field : []));
  const members = fields.map(([field, storage]) => `'${field}', ${read(table, field, storage)}`);
  const updates = columns.flatMap((name) => (name === 'id' ? [] : `${name} = excluded.${name}`));
  return {
    select: `SELECT json_group_array(json_object(${members.join(', ')})) AS records FROM ${table}`,
    upsert: [
      // As JSONB a record is parsed once, and not again for each of its columns.
      // "WHERE true" keeps the parser from reading ON CONFLICT as part of a join.
      `WITH given (record) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
       INSERT INTO ${table} (${columns.join(', ')})
       SELECT ${columns.map((name) => `record ->> '${name}'`).join(', ')} FROM given WHERE true
       ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
      ...fields.flatMap(([field, storage]) =>
        typeof storage === 'string' ? [] : relink(field, storage),
      ),
    ],
    remove: `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    removeAll: `DELETE FROM ${table}`,
  };
}

function read(table: string, field: string, storage: Storage): string {
  if (storage === 'plain') return field;
  if (storage === 'boolean') return `json(iif(${field}, 'true', 'false'))`;
  if (storage === 'json') return `json(${field})`;
  return `json((SELECT json_group_array(genreId ORDER BY position) FROM ${storage.table}
                WHERE ${storage.ownerColumn} = ${table}.id))`;
}

function relink(field: string, { table, ownerColumn }: GenreLinks): string[] {
  return [
    `DELETE FROM ${table} WHERE ${ownerColumn} IN (SELECT value ->> 'id' FROM json_each(?))`,
    `INSERT INTO ${table} (${ownerColumn}, genreId, position)
     SELECT owner.value ->> 'id', genre.value, genre.key
     FROM json_each(?) AS owner, json_each(owner.value, '$.${field}') AS genre`,
  ];
}

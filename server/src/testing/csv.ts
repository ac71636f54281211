type Row = Record<string, string | number | null>;

const quoted = (cell: Row[string] = '') => `"${String(cell ?? '').replaceAll('"', '""')}"`;

/** A CSV whose header holds every key that any row has. */
export function csvText(rows: Row[], delimiter = ',') {
  const names = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const records = [names, ...rows.map((row) => names.map((name) => row[name]))];
  return records
    .map((record) => `${record.map((cell) => quoted(cell)).join(delimiter)}\n`)
    .join('');
}

type PageQuery<Row> = {
  pageSize: number;
  listRows(limit: number): Promise<Row[]>;
  getCursor(row: Row): string | number;
};

/** Reads one row more than `pageSize`, so that `nextCursor` is null on a last page that is exactly full. */
export async function loadPage<Row>(query: PageQuery<Row>): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const { pageSize, listRows, getCursor } = query;
  const rows = await listRows(pageSize + 1);
  const cursorRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { rows: rows.slice(0, pageSize), nextCursor: cursorRow ? String(getCursor(cursorRow)) : null };
}

export interface ListPage<Entry = unknown> {
  data: Entry[];
  nextCursor: string | null;
}

/** The largest `limit` that a list route accepts. */
export const MAX_PAGE_SIZE = 200;

export async function fetchAllPages<Entry>(
  fetchPage: (cursor: string | undefined) => Promise<{ data: ListPage<Entry> }>,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage(cursor);
    entries.push(...page.data);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return entries;
}

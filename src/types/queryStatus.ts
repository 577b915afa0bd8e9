/** The part of a React Query result that the shared states read. */
export interface QueryStatus {
  error: unknown;
  refetch: () => Promise<unknown>;
}

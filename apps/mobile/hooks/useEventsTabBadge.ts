export function useEventsTabBadge(): string | undefined {
  return undefined;
}

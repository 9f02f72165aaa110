export function useInspectionTabBadge(): string | undefined {
  return undefined;
}

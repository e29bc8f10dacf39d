export function compareNewestFirst(first, second) {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return value instanceof Object && Object.getPrototypeOf(value) === Object.prototype;
}

function getItemKey(item: unknown, index: number): unknown {
  return isJsonObject(item) && 'id' in item ? item.id : index;
}

function reuseItems(previous: unknown[], next: unknown[]): unknown[] {
  const previousByKey = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
  const items = next.map((item, index) =>
    reuseUnchangedData(previousByKey.get(getItemKey(item, index)), item),
  );
  const isUnchanged =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}

function reuseProperties(previous: JsonObject, next: JsonObject): JsonObject {
  const entries = Object.entries(next).map(
    ([key, value]) => [key, reuseUnchangedData(previous[key], value)] as const,
  );
  const isUnchanged =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, value]) => key in previous && value === previous[key]);
  return isUnchanged ? previous : Object.fromEntries(entries);
}

/**
 * A query's `structuralSharing` that matches list items by `id`. The default matches them by index,
 * so one inserted or removed item gives all later ones a new identity, and their rows render again.
 */
export function reuseUnchangedData(previous: unknown, next: unknown): unknown {
  if (previous === next) {
    return previous;
  }
  if (Array.isArray(previous) && Array.isArray(next)) {
    return reuseItems(previous, next);
  }
  return isJsonObject(previous) && isJsonObject(next) ? reuseProperties(previous, next) : next;
}

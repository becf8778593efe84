const MAX_OVERLAY_SIZE = 256;

/** New values by key. Undefined deletes the key. */
export type MapEdits<Value> = ReadonlyMap<string, Value | undefined>;

/**
 * An immutable map whose versions share one large base. An edit copies only the small overlay of
 * recent edits, so its cost does not grow with the studio.
 */
export class LayeredMap<Value> {
  constructor(
    private readonly base: ReadonlyMap<string, Value> = new Map(),
    private readonly overlay: MapEdits<Value> = new Map(),
  ) {}

  get(key: string): Value | undefined {
    return this.overlay.has(key) ? this.overlay.get(key) : this.base.get(key);
  }

  listValues(): Value[] {
    const values: Value[] = [];
    this.base.forEach((baseValue, key) => {
      const value = this.overlay.has(key) ? this.overlay.get(key) : baseValue;
      if (value !== undefined) values.push(value);
    });
    this.overlay.forEach((value, key) => {
      if (value !== undefined && !this.base.has(key)) values.push(value);
    });
    return values;
  }

  applyEdits(edits: MapEdits<Value>): LayeredMap<Value> {
    const allEdits = [...this.overlay, ...edits];
    if (allEdits.length <= MAX_OVERLAY_SIZE) return new LayeredMap(this.base, new Map(allEdits));
    const base = new Map(this.base);
    for (const [key, value] of allEdits) {
      if (value === undefined) base.delete(key);
      else base.set(key, value);
    }
    return new LayeredMap(base);
  }
}

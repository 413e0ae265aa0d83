export function createArray<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({length}, (_item, index) => createItem(index));
}

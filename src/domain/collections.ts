export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize)
    chunks.push(items.slice(index, index + chunkSize));
  return chunks;
}

/** The nodes of one cycle in a graph with at most one parent for each node, or undefined. */
export function findCycle(parentByNode: Map<number, number | null>): number[] | undefined {
  for (const startNode of parentByNode.keys()) {
    const path: number[] = [];
    let node: number | null = startNode;
    while (node !== null) {
      if (path.includes(node)) return path.slice(path.indexOf(node));
      path.push(node);
      node = parentByNode.get(node) ?? null;
    }
  }
  return undefined;
}

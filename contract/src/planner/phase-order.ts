/**
 * Sorts `phases` by `phaseOrder` and sets each `position` to its index.
 * Phases that `phaseOrder` does not list come last, in their given order.
 */
export function sortPhases<Item extends { id: string }>(
  phases: readonly Item[],
  phaseOrder: readonly string[],
): (Item & { position: number })[] {
  const getRank = ({ id }: Item): number => {
    const index = phaseOrder.indexOf(id);
    return index === -1 ? phaseOrder.length : index;
  };
  return [...phases]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((phase, position) => ({ ...phase, position }));
}

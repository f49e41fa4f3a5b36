/**
 * One table for each of `slots` more picks after `start`, paired with the table that feeds it.
 * The largest comes first, so that taking a player through the steps never picks them twice.
 */
export function knapsackSteps<Table>(
  start: Table,
  slots: number,
  emptyTable: () => Table,
): { steps: [smaller: Table, larger: Table][]; full: Table } {
  const steps: [Table, Table][] = [];
  let full = start;
  for (let slot = 0; slot < slots; slot++) {
    const larger = emptyTable();
    steps.unshift([full, larger]);
    full = larger;
  }
  return { steps, full };
}

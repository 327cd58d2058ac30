import type { ImageSize } from '../../platform/images/encode';

/** Divides an image into square cells. Pixels and cells are identified by their row-major index. */
export interface CellGrid {
  cells: number[];
  getCell(pixelIndex: number): number;
  /** The horizontally and vertically adjacent cells. */
  getNeighbors(cell: number): number[];
  isEdgeCell(cell: number): boolean;
}

export function createCellGrid({ width, height }: ImageSize, cellEdgePx: number): CellGrid {
  const columnCount = Math.ceil(width / cellEdgePx);
  const cellCount = columnCount * Math.ceil(height / cellEdgePx);

  function getNeighbors(cell: number): number[] {
    const neighbors = [cell - columnCount, cell + columnCount].filter(
      (index) => index >= 0 && index < cellCount,
    );
    if (cell % columnCount > 0) neighbors.push(cell - 1);
    if (cell % columnCount < columnCount - 1) neighbors.push(cell + 1);
    return neighbors;
  }

  return {
    cells: [...Array(cellCount).keys()],
    getCell: (pixelIndex) =>
      Math.floor(pixelIndex / width / cellEdgePx) * columnCount +
      Math.floor((pixelIndex % width) / cellEdgePx),
    getNeighbors,
    isEdgeCell: (cell) => getNeighbors(cell).length < 4,
  };
}

/** Splits `cells` into groups of adjacent cells, by breadth-first search. */
export function findConnectedComponents(cells: number[], grid: CellGrid): number[][] {
  const unvisitedCells = new Set(cells);
  const components: number[][] = [];
  for (const startCell of unvisitedCells) {
    unvisitedCells.delete(startCell);
    const component = [startCell];
    for (const cell of component) {
      for (const neighbor of grid.getNeighbors(cell)) {
        if (unvisitedCells.delete(neighbor)) component.push(neighbor);
      }
    }
    components.push(component);
  }
  return components;
}

import {statSync} from 'node:fs';
import {
  loadCodeTable,
  loadCodeTableIndex,
} from '../../assets/code-tables/loader';
import {COMMON_TABLE_IDS} from './commonTables';
import {loadShapeIndex} from './shapeIndex';

const indexedTableIds = loadShapeIndex().map(({tableId}) => tableId);

describe('loadShapeIndex', () => {
  it('holds exactly the tables that are not colour-only', () => {
    const expectedIds = loadCodeTableIndex()
      .map(({id}) => id)
      .filter(id => !loadCodeTable(id).isColorOnly);

    expect(indexedTableIds).toEqual(expectedIds);
  });

  it('holds a shape for every symbol', () => {
    for (const {tableId, shapes} of loadShapeIndex()) {
      const symbolIndices = new Set(shapes.map(shape => shape.symbolIndex));

      expect([tableId, ...symbolIndices]).toEqual([
        tableId,
        ...loadCodeTable(tableId).symbols.keys(),
      ]);
    }
  });

  it('holds every common table', () => {
    expect(indexedTableIds).toEqual(
      expect.arrayContaining([...COMMON_TABLE_IDS]),
    );
  });

  it('reads a file of at most 600 kB', () => {
    const filePath =
      require.resolve('../../assets/generated/shapeDescriptors.json');

    expect(statSync(filePath).size).toBeLessThanOrEqual(600_000);
  });
});

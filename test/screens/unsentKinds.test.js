import { ENTITIES } from '../../domain/records/index';
import { KINDS } from '../../src/Component/Sync/kinds';

test('the Sync screen can name every kind of record', () => {
  expect(Object.keys(KINDS).sort()).toEqual([...ENTITIES].sort());
});

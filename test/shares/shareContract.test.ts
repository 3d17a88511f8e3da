import { FakeApiServer } from '../FakeApiServer';
import { describeShareContract } from './shareContract';

describe('the in-memory API', () => {
  describeShareContract(new FakeApiServer());
});

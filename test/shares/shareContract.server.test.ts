import { describeShareContract } from './shareContract';

const baseUrl = process.env.TEST_API_URL;
if (baseUrl === undefined) throw new Error('TEST_API_URL must be the address of a running API');

describe('the real API', () => {
  describeShareContract({ baseUrl, fetch: (request) => fetch(request) });
});

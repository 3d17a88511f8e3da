import { z } from 'zod/mini';

import { createTestServices } from '@test/createTestServices';

import { getCorruptRecordReporter } from './corruptRecords';
import { defineRecordStore } from './recordStore';

const getCounters = defineRecordStore({ name: 'counters', version: 1, schema: z.number() });
const getLabels = defineRecordStore({ name: 'labels', version: 1, schema: z.string() });

async function createServicesWithCorruptRecord(text = '{"version":1,"val') {
  const services = createTestServices();
  await getCounters(services).set('intact', 1);
  await services.keyValueStore.setItem('counters/damaged', text);
  return services;
}

it('returns a stored value after a relaunch', async () => {
  const services = createTestServices();
  await getCounters(services).set('a', 7);
  expect(await getCounters(createTestServices(services)).get('a')).toBe(7);
});

it('applies concurrent updates one after another', async () => {
  const counters = getCounters(createTestServices());
  await Promise.all([1, 2, 3].map(() => counters.update('a', (count) => (count ?? 0) + 1)));
  expect(await counters.get('a')).toBe(3);
});

it('continues after a failed write', async () => {
  const services = createTestServices();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(getCounters(services).set('a', 1)).rejects.toThrow('disk full');
  await getCounters(services).set('a', 2);
  expect(await getCounters(services).get('a')).toBe(2);
});

it('clears only its own records', async () => {
  const services = await createServicesWithCorruptRecord();
  await getLabels(services).set('a', 'kept');
  await getCounters(services).list();
  await getCounters(services).clear();
  expect(await services.keyValueStore.getAllKeys()).toEqual(['labels/a']);
});

describe('a corrupt record', () => {
  it.each(['{"version":1,"val', '{"version":1,"value":"text"}', '{"version":2,"value":1}'])(
    'with the text %s leaves the others readable',
    async (text) => {
      const services = await createServicesWithCorruptRecord(text);
      expect(await getCounters(services).list()).toEqual([{ id: 'intact', value: 1 }]);
    },
  );

  it('is reported once', async () => {
    const services = await createServicesWithCorruptRecord();
    await getCounters(services).list();
    await getCounters(services).get('damaged');
    expect(getCorruptRecordReporter(services).keys).toEqual(['counters/damaged']);
  });

  it('keeps its text when its id is updated', async () => {
    const services = await createServicesWithCorruptRecord('damaged text');
    await getCounters(services).update('damaged', () => 5);
    expect(await services.keyValueStore.getItem('corrupt/counters/damaged')).toBe('damaged text');
  });
});

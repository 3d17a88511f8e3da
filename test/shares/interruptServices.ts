import { createTestServices, type TestServices } from '../createTestServices';

/** The calls that change the phone or the server. */
const EFFECT_METHODS = {
  api: ['fetch'],
  uploader: ['uploadFile'],
  keyValueStore: ['setItem', 'removeItem'],
  secrets: ['setSecret', 'deleteSecret'],
  files: ['writeTemporaryFile', 'deleteFile'],
};

export interface InterruptedServices {
  services: TestServices;
  /** False when the code finished in fewer than `stepIndex + 1` effects. */
  wasInterrupted(): boolean;
}

/**
 * Returns a new process over the stores of `services`, whose effect number `stepIndex` rejects.
 * After a `kill` every later effect rejects too, which leaves the stores as a killed app does.
 */
export function interruptServices(
  services: TestServices,
  stepIndex: number,
  mode: 'kill' | 'failOnce',
): InterruptedServices {
  let stepCount = 0;

  function wrapService<Service extends object>(service: Service, methodNames: string[]): Service {
    return new Proxy(service, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        if (!methodNames.includes(String(name))) return member.bind(target);
        return async (...parameters: unknown[]) => {
          const index = stepCount++;
          if (index === stepIndex || (mode === 'kill' && index > stepIndex)) {
            throw new Error(`interrupted at stepIndex=${stepIndex}`);
          }
          return member.apply(target, parameters);
        };
      },
    });
  }

  const wrappedEntries = Object.entries(EFFECT_METHODS).map(([name, methodNames]) => [
    name,
    wrapService(services[name as keyof typeof EFFECT_METHODS], methodNames),
  ]);
  return {
    services: createTestServices({ ...services, ...Object.fromEntries(wrappedEntries) }),
    wasInterrupted: () => stepCount > stepIndex,
  };
}

import type { Connectivity } from '@/platform/connectivity/Connectivity';

import { Emitter } from './Emitter';

export class FakeConnectivity implements Connectivity {
  private readonly changes = new Emitter<boolean>();

  constructor(private isConnected = true) {}

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emit(isOnline);
  }

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    return this.changes.subscribe(listener);
  }
}

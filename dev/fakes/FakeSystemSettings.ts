import type { SystemSettings } from '@/platform/systemSettings/SystemSettings';

import { Emitter } from './Emitter';

export type SettingsPage = 'app' | 'health' | 'healthStoreListing';

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: SettingsPage[] = [];
  readonly pageRequests = new Emitter<SettingsPage>();

  async openAppSettings(): Promise<void> {
    this.openPage('app');
  }

  async openHealthSettings(): Promise<void> {
    this.openPage('health');
  }

  async openHealthStoreListing(): Promise<void> {
    this.openPage('healthStoreListing');
  }

  private openPage(page: SettingsPage): void {
    this.openedPages.push(page);
    this.pageRequests.emit(page);
  }
}

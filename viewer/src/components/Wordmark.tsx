import type { ReactElement } from 'react';

import { appName } from '@/locales/en/common.json';

export function Wordmark(): ReactElement {
  return <p className="wordmark text-label accent">{appName}</p>;
}

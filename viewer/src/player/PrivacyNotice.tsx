import { useState, type ReactElement } from 'react';

import type { Timestamp } from '@core/activity/types';
import { computeDaysLeft } from '@core/share/expiry';

export function PrivacyNotice({ expiresAt }: { expiresAt: Timestamp }): ReactElement {
  const [dayCount] = useState(() => computeDaysLeft(expiresAt, Date.now()));
  const duration = dayCount > 1 ? `${dayCount} more days` : 'less than a day';
  return <span>Decrypted in your browser · available for {duration}</span>;
}

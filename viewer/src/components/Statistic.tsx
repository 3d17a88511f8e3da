import './Statistic.css';

import type { ReactElement } from 'react';

import type { Quantity } from '@core/format/formatter';

const UNIT_LETTER_REM = 0.5;

interface StatisticProps {
  label: string;
  quantity: Quantity;
  /** Reserves its width, so that a changing number does not move its neighbors. */
  widestQuantity?: Quantity;
  size?: 'large' | 'display';
}

/** A labeled number. Its parent is a `dl`. */
export function Statistic({
  label,
  quantity,
  widestQuantity,
  size = 'large',
}: StatisticProps): ReactElement {
  const width =
    widestQuantity &&
    `calc(${widestQuantity.value.length}ch + ${widestQuantity.unit.length * UNIT_LETTER_REM}rem)`;
  return (
    <div className="statistic">
      <dt className="text-label muted">{label}</dt>
      <dd className={`text-number-${size}`} style={{ width }}>
        {quantity.value}
        {quantity.unit && (
          <span className="statistic-unit text-caption muted">{quantity.unit}</span>
        )}
      </dd>
    </div>
  );
}

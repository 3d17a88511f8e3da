import './Button.css';

import type { ComponentProps, ReactElement } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'secondary' | 'primary' | 'accent';
}

export function Button({
  variant = 'secondary',
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const classNames = `button button-${variant} text-body-strong ${className}`;
  return <button type="button" className={classNames} {...props} />;
}

/** A round button that shows only an icon or an abbreviation of its `label`. */
export function IconButton({
  label,
  className = '',
  ...props
}: ButtonProps & { label: string }): ReactElement {
  return (
    <Button aria-label={label} title={label} className={`button-round ${className}`} {...props} />
  );
}

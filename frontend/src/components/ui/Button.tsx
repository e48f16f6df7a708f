import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { Link } from 'react-router-dom';

const SHAPE =
  'inline-flex min-h-12 min-w-12 shrink-0 items-center justify-center gap-2 rounded-control font-semibold whitespace-nowrap transition active:opacity-70 disabled:opacity-45';
const LOOKS = {
  primary: 'bg-primary text-on-primary hover:bg-primary-deep',
  outline: 'border border-input-border bg-card text-primary hover:bg-tint',
  quiet: 'text-primary hover:bg-tint',
  danger: 'bg-danger text-on-primary hover:opacity-90',
  quietDanger: 'text-danger hover:bg-danger-ground',
  onGreen: 'text-on-primary hover:bg-on-primary/15',
};
export type ButtonLook = keyof typeof LOOKS;

interface Props extends Omit<ComponentProps<'button'>, 'children' | 'onClick'> {
  label: string;
  icon?: LucideIcon;
  look?: ButtonLook;
  busy?: boolean;
  onClick?: () => void;
}

export function Button({
  label,
  icon: Icon,
  look = 'primary',
  busy,
  className = '',
  onClick,
  ...button
}: Props): ReactElement {
  return (
    <button
      type="button"
      {...button}
      aria-busy={busy}
      onClick={() => onClick?.()}
      className={`${SHAPE} px-4 ${LOOKS[look]} ${className}`}
    >
      {busy ? <LoaderCircle size={18} className="animate-spin" /> : Icon && <Icon size={18} />}
      {label}
    </button>
  );
}

export function IconButton({
  label,
  icon: Icon,
  look = 'quiet',
  className = '',
  onClick,
  ...button
}: Omit<Props, 'busy'> & { icon: LucideIcon }): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      {...button}
      onClick={() => onClick?.()}
      className={`${SHAPE} ${LOOKS[look]} ${className}`}
    >
      <Icon size={18} />
    </button>
  );
}

export function LinkButton({
  to,
  label,
  icon: Icon,
  look = 'primary',
}: Pick<Props, 'label' | 'icon' | 'look'> & { to: string }): ReactElement {
  return (
    <Link to={to} className={`${SHAPE} px-4 ${LOOKS[look]}`}>
      {Icon && <Icon size={18} />}
      {label}
    </Link>
  );
}

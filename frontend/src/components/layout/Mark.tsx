import type { ReactElement } from 'react';
import mark from '@/assets/mark.svg';

export const Mark = ({ className }: { className: string }): ReactElement => (
  <img src={mark} alt="" className={`shrink-0 ${className}`} />
);

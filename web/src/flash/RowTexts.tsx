import type { ReactNode } from 'react';
import list from './List.module.css';

interface RowTextsProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

export function RowTexts({ title, subtitle, children }: RowTextsProps) {
  return (
    <span className={list.texts}>
      <strong>{title}</strong>
      {subtitle && <span className={list.caption}>{subtitle}</span>}
      {children}
    </span>
  );
}

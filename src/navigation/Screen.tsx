import type { PropsWithChildren, ReactNode } from 'react';
import { Page } from '@/components/Page';
import { HeaderBar } from './HeaderBar';

export function Screen({ title, actions, children }: PropsWithChildren<{ title: string; actions?: ReactNode }>) {
  return (
    <>
      <HeaderBar title={title}>{actions}</HeaderBar>
      <Page>{children}</Page>
    </>
  );
}

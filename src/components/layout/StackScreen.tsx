import type { PropsWithChildren, ReactNode } from 'react';
import { SessionBanner } from '../feedback/SessionBanner';
import { NavigationHeader } from './NavigationHeader';
import { Screen } from './Screen';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** The frame of a signed-in screen that has a back button. */
export function StackScreen({ title, action, children }: StackScreenProps) {
  return (
    <Screen>
      <SessionBanner />
      <NavigationHeader title={title} action={action} />
      {children}
    </Screen>
  );
}

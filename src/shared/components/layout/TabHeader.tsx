import { createContext, type ReactNode, useContext } from 'react';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { HeaderBar } from './HeaderBar';

/** The buttons of every tab header. They belong to several features, so the tabs provide them. */
export const TabHeaderActionsContext = createContext<ReactNode>(null);

export function TabHeader({ title }: { title: string }) {
  const actions = useContext(TabHeaderActionsContext);
  return (
    <HeaderBar>
      <Logo />
      <Text
        role="heading"
        variant="heading"
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="ml-0.5 flex-1"
      >
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
}

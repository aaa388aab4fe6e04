import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column } from './Stack';

interface TitleBlockProps {
  title: string;
  subtitle?: ReactNode;
  isLarge?: boolean;
}

/** The title and subtitle of a screen, pane or sheet. */
export function TitleBlock({ title, subtitle, isLarge }: TitleBlockProps): ReactElement {
  return (
    <Column isFlexible>
      <AppText
        role="heading"
        variant={isLarge ? 'title' : 'subtitle'}
        numberOfLines={isLarge ? 1 : 2}
        adjustsFontSizeToFit={isLarge}
      >
        {title}
      </AppText>
      {typeof subtitle === 'string' ? (
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : (
        subtitle
      )}
    </Column>
  );
}

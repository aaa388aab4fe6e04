import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column } from './Stack';

interface TitleBlockProps {
  title: string;
  subtitle?: ReactNode;
  variant?: 'title' | 'subtitle';
  isSingleLine?: boolean;
}

/** The title and subtitle of a screen, pane or sheet. */
export function TitleBlock({
  title,
  subtitle,
  variant = 'subtitle',
  isSingleLine,
}: TitleBlockProps): ReactElement {
  return (
    <Column isFlexible>
      <AppText
        role="heading"
        variant={variant}
        numberOfLines={isSingleLine ? 1 : 3}
        adjustsFontSizeToFit={isSingleLine}
      >
        {title}
      </AppText>
      {typeof subtitle === 'string' ? (
        <AppText variant="secondary" color="textSecondary" numberOfLines={isSingleLine ? 1 : 2}>
          {subtitle}
        </AppText>
      ) : (
        subtitle
      )}
    </Column>
  );
}

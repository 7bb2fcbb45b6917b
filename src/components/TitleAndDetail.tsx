import type { ComponentProps } from 'react';
import { AppText } from './AppText';
import { Column } from './Stack';

interface TitleAndDetailProps {
  title: string;
  detail?: string;
  detailColor?: ComponentProps<typeof AppText>['color'];
}

/** The words of a row, which take whatever width its icons and controls leave. */
export function TitleAndDetail({ title, detail, detailColor = 'muted' }: TitleAndDetailProps) {
  return (
    <Column fill gap="xs">
      <AppText preset="strong">{title}</AppText>
      {detail ? (
        <AppText preset="detail" color={detailColor}>
          {detail}
        </AppText>
      ) : null}
    </Column>
  );
}

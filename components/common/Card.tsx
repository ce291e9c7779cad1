import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`rounded-card border border-border bg-surface ${className}`} {...props} />;
}

export function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card with a divider between its rows. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a RowCard, for a virtualised list, where the rows of a group have no common parent. */
export function RowCardSegment({ isFirst, isLast, children }: GroupPosition & { children: ReactNode }): ReactElement {
  const topClass = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClass = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-border bg-surface ${topClass} ${bottomClass}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

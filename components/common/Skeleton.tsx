import type { ReactElement, ReactNode } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useReducedMotion } from 'react-native-reanimated';
import { useThemeColors } from '@/hooks/useThemeColors';
import { RowCard } from './Card';

export function Shimmer({ height, children }: { height: number; children: ReactNode }): ReactElement {
  const { field, border } = useThemeColors();
  return (
    <ContentLoader
      width="100%"
      height={height}
      animate={!useReducedMotion()}
      backgroundColor={field}
      foregroundColor={border}
    >
      {children}
    </ContentLoader>
  );
}

export function BlockSkeleton({ height }: { height: number }): ReactElement {
  return (
    <Shimmer height={height}>
      <Rect width="100%" height={height} rx={24} />
    </Shimmer>
  );
}

export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Shimmer key={index} height={68}>
          <Rect x={16} y={14} width={40} height={40} rx={13} />
          <Rect x={68} y={17} width="52%" height={13} rx={6.5} />
          <Rect x={68} y={38} width="30%" height={13} rx={6.5} />
        </Shimmer>
      ))}
    </RowCard>
  );
}

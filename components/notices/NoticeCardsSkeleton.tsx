import type { ReactElement } from 'react';
import { Rect } from 'react-content-loader/native';
import { Card } from '../common/Card';
import { Shimmer } from '../common/Skeleton';

/** Placeholder cards, each with a date, a title and two lines of text. */
export function NoticeCardsSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="p-4">
          <Shimmer height={82}>
            <Rect width="24%" height={11} rx={5.5} />
            <Rect y={23} width="68%" height={14} rx={7} />
            <Rect y={51} width="100%" height={11} rx={5.5} />
            <Rect y={70} width="82%" height={11} rx={5.5} />
          </Shimmer>
        </Card>
      ))}
    </>
  );
}

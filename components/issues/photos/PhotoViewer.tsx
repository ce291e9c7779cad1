import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { PhotoLocation } from '@/store/issues/photoSources';
import { Touchable } from '../../common/Touchable';
import { FullScreenModal } from './FullScreenModal';
import { Photo } from './Photo';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photos: PhotoLocation[];
  initialIndex: number;
  onClose: () => void;
}

/** A pager of zoomable photos. The thumbnails below it do what a swipe does, for those who cannot swipe. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [pageHeight, setPageHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number>();
  // Remounts the pages, which resets a zoom that a thumbnail has left behind.
  const [resetCount, setResetCount] = useState(0);
  const formatLabel = (index: number): string => t('issues.photos.label', { number: index + 1, total: photos.length });

  function scrollToPage(index: number): void {
    pager.current?.scrollTo({ x: index * width, animated: false });
  }

  function selectPage(index: number): void {
    if (zoomedIndex !== undefined) setResetCount(resetCount + 1);
    setZoomedIndex(undefined);
    setCurrentIndex(index);
    scrollToPage(index);
  }

  return (
    <FullScreenModal title={formatLabel(currentIndex)} onClose={onClose}>
      <View className="flex-1" onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}>
        <ScrollView
          ref={pager}
          tabIndex={0}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEnabled={zoomedIndex === undefined}
          scrollEventThrottle={50}
          onContentSizeChange={() => scrollToPage(currentIndex)}
          onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo, index) => (
            <ZoomableView
              key={`${photo.clientId}:${resetCount}`}
              width={width}
              height={pageHeight}
              isZoomed={zoomedIndex === index}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : undefined)}
            >
              <Photo photo={photo} label={formatLabel(index)} isFullScreen />
            </ZoomableView>
          ))}
        </ScrollView>
      </View>
      {photos.length > 1 && (
        <View role="tablist" className="flex-row justify-center gap-2 py-3">
          {photos.map((photo, index) => (
            <Touchable
              key={photo.clientId}
              role="tab"
              aria-label={formatLabel(index)}
              aria-selected={index === currentIndex}
              onPress={() => selectPage(index)}
              className={`h-[52px] w-[52px] overflow-hidden rounded-xl border-2 bg-field ${index === currentIndex ? 'border-inverse' : 'border-backdrop'}`}
            >
              <Photo photo={photo} label={formatLabel(index)} />
            </Touchable>
          ))}
        </View>
      )}
    </FullScreenModal>
  );
}

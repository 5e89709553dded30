import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, Tappable } from '../../../components/design-system';
import { PageDots } from '../../../components/features/PageDots';
import { Pager } from '../../../services/device/Pager';
import { colours, radius } from '../../../theme';
import { useProductText } from '../../../translations/product';
import { PictureViewer } from './PictureViewer';

interface GalleryProps {
  paths: readonly string[];
  alt: string;
  width: number;
  height: number;
}

export function Gallery({ paths, alt, width, height }: GalleryProps): ReactElement {
  const t = useProductText();
  const [page, setPage] = useState(0);
  const [viewing, setViewing] = useState(false);
  const box = { width, height };
  return (
    <View style={[styles.gallery, box]} testID="product-gallery">
      <Pager label={t('gallery.label')} page={page} onPageChange={setPage} style={box}>
        {paths.map((path, index) => (
          <Tappable
            key={path}
            flat
            label={t('gallery.open', { alt, number: index + 1 })}
            onPress={() => setViewing(true)}
            testID="product-picture"
          >
            <Picture
              path={path}
              alt=""
              width={Math.min(width, height)}
              aspectRatio={null}
              eager={index === 0}
              style={box}
            />
          </Tappable>
        ))}
      </Pager>
      <PageDots count={paths.length} page={page} onPageChange={setPage} />
      {viewing && (
        <PictureViewer
          paths={paths}
          page={page}
          alt={alt}
          onPageChange={setPage}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colours.tile },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row } from '../../../components/design-system';
import { BackButton } from '../../../components/layout';
import { useLayout } from '../../../hooks/use-layout';
import { useBrowserBack } from '../../../services/device/page';
import { colours, space } from '../../../theme';
import { useProductText } from '../../../translations/product';
import { ZoomablePicture } from './ZoomablePicture';

interface PictureViewerProps {
  paths: readonly string[];
  page: number;
  alt: string;
  onPageChange: (page: number) => void;
  onClose: () => void;
}

const CLOSE_UP = 2.4;

export function PictureViewer({
  paths,
  page,
  alt,
  onPageChange,
  onClose,
}: PictureViewerProps): ReactElement {
  const t = useProductText();
  const { width, height } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  useBrowserBack(true, onClose);
  const path = paths[page] ?? '';
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={alt}
      onRequestClose={onClose}
    >
      <View style={styles.viewer} testID="product-viewer">
        <ZoomablePicture
          key={path}
          path={path}
          alt={alt}
          width={width}
          height={height}
          zoom={zoomed ? CLOSE_UP : 1}
        />
        <View style={[styles.close, { top: top + space[12] }]}>
          <BackButton close onPress={onClose} />
        </View>
        <Row style={[styles.controls, { bottom: bottom + space[24] }]}>
          <IconButton
            icon={ChevronLeft}
            label={t('gallery.previous')}
            disabled={page === 0}
            onPress={() => onPageChange(page - 1)}
          />
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            label={t(zoomed ? 'gallery.zoomOut' : 'gallery.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
            testID="product-button-zoom"
          />
          <IconButton
            icon={ChevronRight}
            label={t('gallery.next')}
            disabled={page === paths.length - 1}
            onPress={() => onPageChange(page + 1)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colours.tile },
  close: { position: 'absolute', left: space[12] },
  controls: { position: 'absolute', alignSelf: 'center' },
});

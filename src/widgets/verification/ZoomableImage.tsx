import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Footer } from '../../shared/ui/Footer';
import { IconButton } from '../../shared/ui/IconButton';
import { useZoom, type ViewportSize } from './useZoom';

const ZOOM_FACTOR = 1.75;

/** Fills a screen with an image. Buttons duplicate the pinch for those who cannot perform it. */
export const ZoomableImage = ({ uri, label }: { uri: string; label: string }): ReactElement => {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<ViewportSize>({ width: 0, height: 0 });
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const { gesture, zoomStyle, multiplyScale } = useZoom(viewport);
  const isSideways = rotationDegrees % 180 !== 0;
  const imageStyle = {
    width: isSideways ? viewport.height : viewport.width,
    height: isSideways ? viewport.width : viewport.height,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.canvas, zoomStyle]}>
            {/* Without resizeMethod="none", Android decodes the image at the unzoomed size. */}
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="none"
              style={imageStyle}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Footer>
        <View style={styles.controls}>
          <IconButton
            icon={ZoomOut}
            background="surfaceMuted"
            label={t('verification.review.zoomOut')}
            onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
          />
          <IconButton
            icon={ZoomIn}
            background="surfaceMuted"
            label={t('verification.review.zoomIn')}
            onPress={() => multiplyScale(ZOOM_FACTOR)}
          />
          <IconButton
            icon={RotateCw}
            background="surfaceMuted"
            label={t('verification.review.rotate')}
            onPress={() => setRotationDegrees(rotationDegrees + 90)}
          />
        </View>
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  canvas: { alignItems: 'center', justifyContent: 'center' },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: 24 },
});

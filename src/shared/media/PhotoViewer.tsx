import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { IconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { HeaderBar } from '../components/layout/HeaderBar';
import { Text } from '../components/Text';
import { colors } from '../theme/tokens';
import type { Photo } from './photo';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface PhotoAction<Item> {
  label: string;
  icon: IconName;
  /** Runs after the viewer has closed, so it may open a sheet. */
  onPress: (photo: Item) => void;
}

interface PhotoViewerProps<Item> {
  photos: readonly Item[];
  initialIndex: number;
  actions?: readonly PhotoAction<Item>[];
  onClose: () => void;
}

/** Shows photos full screen for as long as it is rendered. */
export function PhotoViewer<Item extends Photo>({
  photos,
  initialIndex,
  actions = [],
  onClose,
}: PhotoViewerProps<Item>) {
  const { t } = useTranslation(['media', 'common']);
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const total = photos.length;

  function runAction(action: PhotoAction<Item>) {
    const photo = photos[index];
    onClose();
    if (photo) {
      action.onPress(photo);
    }
  }

  return (
    <Modal
      aria-label={t('photo', { number: index + 1, total })}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.black }}>
        <FlatList
          horizontal
          pagingEnabled
          data={photos}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: size.width,
            offset: size.width * itemIndex,
          })}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          onScroll={({ nativeEvent }) =>
            setIndex(Math.round(nativeEvent.contentOffset.x / size.width))
          }
          renderItem={({ item, index: itemIndex }) => (
            <ZoomablePhoto
              photo={item}
              label={t('photo', { number: itemIndex + 1, total })}
              size={size}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
              onDismiss={onClose}
            />
          )}
        />
        <View className="absolute inset-x-0 top-0 bg-black/40">
          <HeaderBar>
            <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
            <Text variant="rowTitle" className="flex-1 px-2">
              {total > 1 ? t('position', { number: index + 1, total }) : ''}
            </Text>
            {actions.map((action) => (
              <IconButton
                key={action.label}
                icon={action.icon}
                label={action.label}
                onPress={() => runAction(action)}
              />
            ))}
          </HeaderBar>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

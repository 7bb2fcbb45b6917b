import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DiscButton } from '@/components/DiscButton';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { GUIDE_SHARE } from '@/domain/receipts/guide';
import { useApp } from '@/hooks/useApp';
import type { Action } from '@/store/toast';
import { centered, RADIUS, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';

interface ViewfinderProps {
  choosePhoto: Action;
  onCaptured: (imageUri: string) => void;
  onFailed: () => void;
}

export function Viewfinder({ choosePhoto, onCaptured, onFailed }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos } = useApp();
  const camera = useRef<CameraView>(null);
  const size = useRef({ width: 1, height: 1 });
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto() {
    if (!isReady || !camera.current) return;
    setIsReady(false);
    const photo = await camera.current.takePictureAsync().finally(() => setIsReady(true));
    onCaptured(await photos.cropToGuide(photo, size.current));
  }

  return (
    <>
      <View style={styles.view} onLayout={(event) => (size.current = event.nativeEvent.layout)}>
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onFailed}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.guide} />
      </View>
      <Column style={styles.controls}>
        <AppText preset="detail" style={styles.advice}>
          {t('scan.frame')}
        </AppText>
        <Row spread>
          <IconButton icon="images" {...choosePhoto} />
          <DiscButton icon="camera" label={t('scan.takePhoto')} onPress={takePhoto} />
          <IconButton
            icon="bolt"
            color={isTorchOn ? 'accentText' : 'muted'}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </Column>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  guide: {
    width: `${GUIDE_SHARE * 100}%`,
    height: `${GUIDE_SHARE * 100}%`,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: palette.heroStart,
    boxShadow: `0 0 0 400px ${palette.scrim}`,
  },
  controls: { ...centered('narrow'), paddingVertical: SPACE.lg, paddingHorizontal: SPACE.xxl },
  advice: { textAlign: 'center' },
}));

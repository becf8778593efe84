import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button } from '../../components/Button';
import { GlowPanel } from '../../components/GlowPanel';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useServices } from '../../device/services';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStudio } from '../../hooks/useStudio';
import { useAppDispatch } from '../../store/hooks';
import { syncNow } from '../../sync/syncNow';
import { radius, space } from '../../theme/tokens';

const QR_CODE_SIZE = 184;

async function renderPng(svg: Svg): Promise<Uint8Array> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function LinkPanel({ url }: { url: string }) {
  const { t } = useTranslation();
  const { bookingEnabled, slug } = useStudio();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const sharing = useAsyncAction();
  const preview = useAsyncAction();
  const qrCodeRef = useRef<Svg | null>(null);

  async function shareQrCode() {
    if (!qrCodeRef.current) return;
    const bytes = await renderPng(qrCodeRef.current);
    await files.shareFile({ name: `${slug}-qr-code.png`, mimeType: 'image/png', bytes });
  }

  async function openPreview() {
    // The page must show a setting that was changed a moment ago.
    await dispatch(syncNow());
    await Linking.openURL(url);
  }

  return (
    <GlowPanel testID="booking-link" style={styles.panel}>
      <Pill
        tone={bookingEnabled ? 'paid' : 'neutral'}
        icon={bookingEnabled ? 'check' : 'void'}
        label={t(bookingEnabled ? 'booking.link.live' : 'booking.link.off')}
        style={styles.centered}
      />
      <View
        accessible
        role="img"
        aria-label={t('booking.link.qrCode')}
        style={[styles.centered, styles.qrCode]}
      >
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          quietZone={space.xl}
          getRef={(svg: Svg | null) => {
            qrCodeRef.current = svg;
          }}
        />
      </View>
      <Text selectable align="center">
        {url}
      </Text>
      <View style={styles.actions}>
        <Button
          icon="share"
          label={t('booking.link.share')}
          onPress={() => sharing.runAction(() => files.shareText(url))}
        />
        <Row wrap style={styles.secondaryActions}>
          <Button
            variant="text"
            icon="qrCode"
            label={t('booking.link.shareQrCode')}
            onPress={() => sharing.runAction(shareQrCode)}
          />
          <Button
            variant="text"
            icon="external"
            label={t('booking.link.preview')}
            loading={preview.isRunning}
            onPress={() => preview.runAction(openPreview)}
          />
        </Row>
      </View>
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: space.sm },
  centered: { alignSelf: 'center' },
  qrCode: { borderRadius: radius.panel, overflow: 'hidden' },
  actions: { gap: space.xs },
  secondaryActions: { justifyContent: 'space-evenly' },
});

import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { prepareDecoder } from './decoder';

export type CameraState = 'starting' | 'on' | 'refused' | 'failed';

interface Props {
  isTorchOn: boolean;
  onText: (text: string) => void;
  /** Keep it stable. */
  onState: (state: CameraState) => void;
}

const QR_ONLY = { barcodeTypes: ['qr' as const] };

/** The one module that imports the camera, so that a browser fetches it only to scan. */
export default function CameraPreview({ isTorchOn, onText, onState }: Props): ReactElement | null {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  // In a browser the camera keeps the first callback that it is given.
  const latestOnText = useRef(onText);
  useEffect(() => void (latestOnText.current = onText));

  useEffect(() => {
    prepareDecoder()
      .then(requestPermission)
      .catch(() => onState('failed'));
  }, [requestPermission, onState]);

  const isGranted = permission?.granted;
  useEffect(() => {
    if (isGranted === undefined) return;
    onState(isGranted ? 'on' : 'refused');
    if (isGranted) return;
    // The user may allow the camera in Settings and come back.
    const returns = AppState.addEventListener('change', () =>
      readPermission().catch(() => onState('failed')),
    );
    return () => returns.remove();
  }, [isGranted, readPermission, onState]);

  if (!isGranted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => latestOnText.current(data)}
      onMountError={() => onState('failed')}
    />
  );
}

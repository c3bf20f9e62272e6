import { decodeQR } from 'qr/decode.js';
import { useEffect, useEffectEvent, useRef, type ComponentType, type ReactNode } from 'react';
import type { QrPreviewProps, QrScanner } from '../../src/core/ports/qr-scanner';

const SCAN_INTERVAL_MS = 250;
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** Null without a camera or the permission. */
function openCamera(): Promise<MediaStream | null> {
  const video = { facingMode: 'environment', width: 1280, resizeMode: 'none' };
  return navigator.mediaDevices.getUserMedia({ video }).catch(() => null);
}

function closeCamera(stream: MediaStream | null): void {
  for (const track of stream?.getTracks() ?? []) track.stop();
}

function scanFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context || width === 0) return undefined;
  context.drawImage(video, 0, 0);
  try {
    return decodeQR(context.getImageData(0, 0, width, height));
  } catch {
    return undefined;
  }
}

function WebcamPreview({ onScan, onError }: QrPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(() => {
    const text = videoRef.current && scanFrame(videoRef.current);
    if (text) onScan(text);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = openCamera();
    void streamPromise.then((stream) => {
      if (!stream) reportError();
      else if (videoRef.current) videoRef.current.srcObject = stream;
    });
    const timer = setInterval(() => reportCode(), SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void streamPromise.then(closeCamera);
    };
  }, []);

  return <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted playsInline aria-hidden />;
}

export const webcamQrScanner: QrScanner<ComponentType<QrPreviewProps>> = {
  async requestPermission() {
    const stream = await openCamera();
    closeCamera(stream);
    return stream !== null;
  },
  Preview: WebcamPreview,
};

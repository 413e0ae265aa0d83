import {fitRect} from '../../../src/project/geometry';
import type {CameraDevice} from '../../../src/services/Camera';
import {SAMPLE_PHOTO_URLS} from '../samplePhotos';

export type FrameSource = ImageBitmap | HTMLVideoElement;

export const FRAME_SIZE = {width: 900, height: 1200};

export async function loadSamplePhoto(position: CameraDevice['position']): Promise<FrameSource> {
  const response = await fetch(SAMPLE_PHOTO_URLS[position === 'back' ? 'Street' : 'Portrait']);
  return createImageBitmap(await response.blob());
}

/** The webcam runs until `signal` aborts. */
export async function startWebcam(signal: AbortSignal): Promise<FrameSource> {
  const stream = await navigator.mediaDevices.getUserMedia({video: true});
  const stopStream = (): void => stream.getTracks().forEach(track => track.stop());
  if (signal.aborted) {
    stopStream();
    throw signal.reason;
  }
  signal.addEventListener('abort', stopStream);
  const video = Object.assign(document.createElement('video'), {srcObject: stream, muted: true});
  await video.play();
  return Object.assign(video, {width: video.videoWidth, height: video.videoHeight});
}

/** Returns what the simulated sensor sees, for the viewfinder and the photo alike. */
export function readFrame(
  source: FrameSource,
  position: CameraDevice['position'],
  zoom: number,
): OffscreenCanvas {
  const canvas = new OffscreenCanvas(FRAME_SIZE.width, FRAME_SIZE.height);
  const scale = (zoom * FRAME_SIZE.width) / fitRect(FRAME_SIZE, source).width;
  const canvasContext = canvas.getContext('2d', {willReadFrequently: true})!;
  canvasContext.translate(FRAME_SIZE.width / 2, FRAME_SIZE.height / 2);
  canvasContext.scale(position === 'front' ? -scale : scale, scale);
  canvasContext.drawImage(source, -source.width / 2, -source.height / 2);
  return canvas;
}

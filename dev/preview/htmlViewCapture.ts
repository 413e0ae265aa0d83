import html2canvas from 'html2canvas-pro';
import type {ViewCapture} from '../../src/services/imaging';
import {assertStorageAvailable} from './deviceState';

/** Like view-shot on a phone, and unlike its web build, this ignores the parent's transform. */
export const htmlViewCapture: ViewCapture = {
  async captureView({current: element}) {
    assertStorageAvailable();
    if (!(element instanceof HTMLElement)) {
      throw new Error(`viewRef.current ${element} is not a mounted element`);
    }
    const canvas = await html2canvas(element, {
      logging: false,
      // The library clones the whole page, and cannot clone the Editor's WebGL canvas.
      ignoreElements: ({tagName}) => tagName === 'CANVAS',
      onclone: (_document, clone) => clone.parentElement?.style.setProperty('transform', 'none'),
    });
    return canvas.toDataURL('image/jpeg', 0.95);
  },
};

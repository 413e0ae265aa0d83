import {EventEmitter, once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {
  EditRefusedError,
  type ImageEditRequest,
  type ImageModel,
} from '../../src/imageModel/imageModel.js';
import {applyColorGrade} from './applyColorGrade.js';
import {getColorGrade} from './colorGrades.js';

export const MODEL_OUTCOMES = ['success', 'error', 'refused', 'hang', 'invalid_image'] as const;

type ModelOutcome = (typeof MODEL_OUTCOMES)[number];

/** Not AI: applies a fixed colour grade per edit, and fails on demand. */
export class FakeImageModel implements ImageModel {
  readonly processorName = 'the development stand-in';
  /** Outcomes of the next calls, in order. Once it is empty, calls succeed. */
  outcomes: ModelOutcome[] = [];
  requestCount = 0;
  lastRequest: ImageEditRequest | undefined;
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor(public latencyMs = 0) {}

  setNextOutcome(outcome: ModelOutcome): void {
    this.outcomes = [outcome];
  }

  /** Lets the calls that are hanging now finish with success. */
  releaseHangingCalls(): void {
    this.events.emit('release');
  }

  async editImage(request: ImageEditRequest): Promise<Buffer> {
    const {image, edit, signal} = request;
    const outcome = this.outcomes.shift() ?? 'success';
    this.requestCount += 1;
    this.lastRequest = request;

    if (outcome === 'hang') {
      await once(this.events, 'release', {signal});
    } else {
      await delay(this.latencyMs, undefined, {signal});
    }

    switch (outcome) {
      case 'error':
        throw new Error('fake model outcome is error');
      case 'refused':
        throw new EditRefusedError('fake model outcome is refused');
      case 'invalid_image':
        return Buffer.from('not an image');
      default:
        return applyColorGrade(image, getColorGrade(edit));
    }
  }
}

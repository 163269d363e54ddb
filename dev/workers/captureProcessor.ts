import { BUFFER_DURATION_SEC, CAPTURE_PROCESSOR_NAME } from '../adapters/captureFormat';

// Globals of AudioWorkletGlobalScope, which TypeScript's DOM library omits.
declare const sampleRate: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

/** Collects 128-frame render quanta into buffers as long as a phone's, and posts each to the page. */
class CaptureProcessor extends AudioWorkletProcessor {
  private readonly buffer = new Float32Array(Math.round(sampleRate * BUFFER_DURATION_SEC));
  private sampleCount = 0;

  process([channels]: Float32Array[][]): boolean {
    for (const sample of channels[0] ?? []) {
      this.buffer[this.sampleCount++] = sample;
      if (this.sampleCount === this.buffer.length) {
        this.port.postMessage(this.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor(CAPTURE_PROCESSOR_NAME, CaptureProcessor);

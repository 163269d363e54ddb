/** expo-audio delivers buffers of this duration on both phones. */
export const BUFFER_DURATION_SEC = 0.1;

export const CAPTURE_PROCESSOR_NAME = 'capture';

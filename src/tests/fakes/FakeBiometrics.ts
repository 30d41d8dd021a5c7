import type { BiometricHardware, BiometricResult, Biometrics } from '../../services/biometrics';
import { advanceTime } from '../interactions';

/** A prompt stays open until the test answers it. */
export class FakeBiometrics implements Biometrics {
  hardware: BiometricHardware | null = { name: 'Face ID', isEnrolled: true };
  private resolvePrompt: ((result: BiometricResult) => void) | null = null;

  get isPrompting() {
    return this.resolvePrompt !== null;
  }

  async findHardware() {
    return this.hardware;
  }

  promptUser() {
    return new Promise<BiometricResult>((resolve) => (this.resolvePrompt = resolve));
  }

  async answerPrompt(result: BiometricResult) {
    if (!this.resolvePrompt) {
      throw new Error('No biometric prompt is open');
    }
    this.resolvePrompt(result);
    this.resolvePrompt = null;
    await advanceTime();
  }
}

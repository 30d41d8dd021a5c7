import type { Biometrics } from '../../src/services/biometrics';

/** A confirmation dialog stands in for the prompt. */
export const browserBiometrics: Biometrics = {
  findHardware: async () => ({ name: 'Face ID', isEnrolled: true }),
  promptUser: async () =>
    confirm('Face ID stand-in: does the face match?') ? 'success' : 'failure',
};

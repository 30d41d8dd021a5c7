import { pressButton, pressControl } from '../interactions';
import { launchSignedIn } from '../TestPhone';

/** Turns on biometric unlock in Settings and returns to the project list. */
export async function launchWithLock() {
  const phone = await launchSignedIn();
  await pressButton('Settings');
  await pressControl('switch', 'Unlock with Face ID');
  await phone.services.biometrics.answerPrompt('success');
  await pressButton('Projects');
  return phone;
}

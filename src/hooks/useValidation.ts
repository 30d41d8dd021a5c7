import { useState } from 'react';

type Validation = [validateForm: () => boolean, areErrorsShown: boolean];

/** Hides a form's errors until the user submits it. `validateForm` returns `isValid`. */
export function useValidation(isValid: boolean): Validation {
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  function validateForm(): boolean {
    setAreErrorsShown(!isValid);
    return isValid;
  }

  return [validateForm, areErrorsShown];
}

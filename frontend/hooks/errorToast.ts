import { toast } from 'sonner-native';

/** An error stays longer than a confirmation, because it has to be read. */
const ERROR_TOAST_DURATION_MS = 6000;

export function showErrorToast(message: string): void {
  toast.error(message, { duration: ERROR_TOAST_DURATION_MS });
}

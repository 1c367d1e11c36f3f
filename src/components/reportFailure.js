import { showToast } from './ToastHost';

/** Shows `message` to the user and logs the `error` behind it. */
export function reportFailure(message, error) {
  console.warn(error);
  showToast({ message, isError: true });
}

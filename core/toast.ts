export interface ToastAction {
  label: string;
  onPress(): void;
}

/** A brief message for whichever screen is in front. */
export interface Toast {
  text: string;
  /** A second line, such as the reason for a failure. */
  detail?: string;
  actions?: ToastAction[];
}

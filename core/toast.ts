/** A brief message for whichever screen is in front. */
export interface Toast {
  text: string;
  actions?: {label: string; onPress(): void}[];
}

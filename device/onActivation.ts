import type {OnActivation} from './contracts';

export const onActivation: OnActivation = run => ({
  // VoiceOver uses the first, and TalkBack the second.
  onAccessibilityTap: run,
  accessibilityActions: [{name: 'activate'}],
  onAccessibilityAction: run,
});

import {useShortfallText} from '../../components/saving/useShortfallText';
import type {SavedMedia, SaveStatus} from '../../core/media/savedMedia';
import {bytesText, lengthText} from '../../helpers/format';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {messages} from './messages';

interface Line {
  text: string;
  wrong?: boolean;
}

/** What a row says of its file, and then of anything that its save still lacks. */
export function useStatusLines(
  {type, bytes, footageMs = 0, fileUri}: SavedMedia,
  status: SaveStatus,
  fileMissing: boolean,
): Line[] {
  const say = useText(messages);
  const explain = useProblemText();
  const shortfall = useShortfallText()(status) ?? '';
  const lines: Line[] = [];

  if (fileMissing) {
    lines.push({text: explain({kind: 'fileMissing'}), wrong: true});
  } else if (fileUri) {
    const facts = {size: bytesText(bytes), length: lengthText(footageMs)};
    lines.push({text: say(type, facts)});
  }

  switch (status.kind) {
    case 'pending':
      lines.push({text: say('pending')});
      break;
    case 'downloading': {
      const done =
        status.fraction === undefined
          ? bytesText(status.bytes)
          : `${Math.floor(status.fraction * 100)}%`;
      lines.push({text: say('downloading', {done})});
      break;
    }
    case 'failed':
      lines.push({text: say('failed', {reason: shortfall}), wrong: true});
      break;
    case 'incomplete':
      lines.push({text: shortfall, wrong: true});
      if (status.problem) {
        lines.push({text: explain(status.problem), wrong: true});
      }
  }
  return lines;
}

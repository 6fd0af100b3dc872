import {useMemo} from 'react';
import type {Preset} from '../../../core/model';
import {isCameraFunction} from '../../../core/ptz/cameraFunctions';
import {useText} from '../../../helpers/text';
import {serverData} from '../../../store/serverData';
import {messages} from './messages';

export interface ListedPreset extends Preset {
  isFunction: boolean;
}

/** A camera's loaded presets, each with a name. Positions come before functions. */
export function usePresets(cameraId: string): ListedPreset[] {
  const say = useText(messages);
  const {currentData} = serverData.endpoints.presets.useQueryState(cameraId);
  return useMemo(
    () =>
      (currentData?.items ?? [])
        .map(preset => ({
          ...preset,
          name: preset.name || say('nameless', {index: preset.index}),
          isFunction: isCameraFunction(preset),
        }))
        .sort((a, b) => Number(a.isFunction) - Number(b.isFunction)),
    [currentData, say],
  );
}

import type {FC} from 'react';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {type Routes, useNavigator} from '../../helpers/navigation';
import {useText} from '../../helpers/text';
import {useSiteCameras} from '../../helpers/useSiteCameras';
import {CameraWatch} from './CameraWatch';
import {messages} from './messages';
import {useCameraRow} from './useCameraRow';

export const SingleCamera: FC<Routes['SingleCamera']> = ({cameraId}) => {
  const say = useText(messages);
  const navigator = useNavigator();
  // Kept fresh here too, so that a camera that goes offline stops taking commands.
  useSiteCameras();
  const [camera, row] = useCameraRow(cameraId);

  return camera ? (
    <CameraWatch camera={camera} row={row} />
  ) : (
    <Screen title={say('title')} onBack={navigator.back}>
      <Notice text={say('gone')} />
    </Screen>
  );
};

import {FlashList} from '@shopify/flash-list';
import type {FC} from 'react';
import {Paragraph} from '../../../components/forms/Group';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {ListProblems, Pending} from '../../../components/LoadStatus';
import type {PtzController} from '../../../core/ptz/controller';
import {feel} from '../../../device/feel';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {useRetry} from '../../../helpers/useRetry';
import {problemOf, serverData} from '../../../store/serverData';
import {messages} from './messages';

interface Props {
  cameraId: string;
  controller: PtzController;
  disabled: boolean;
}

export const PresetList: FC<Props> = ({cameraId, controller, disabled}) => {
  const say = useText(messages);
  const {data, error, refetch} = serverData.usePresetsQuery(cameraId, {
    refetchOnMountOrArgChange: true,
  });
  const motion = useValue(controller.motion);
  const called = motion.kind === 'preset' && motion.index;
  useRetry(error, refetch);

  const call = (index: number): void => {
    controller.goTo(index);
    feel.tick();
  };

  return (
    <FlashList
      aria-label={say('presets')}
      role="group"
      data={data?.items}
      extraData={[called, disabled]}
      keyExtractor={({id}) => id}
      ListHeaderComponent={
        data && (
          <ListProblems
            problem={problemOf(error)}
            skipped={data.skipped}
            onRetry={refetch}
          />
        )
      }
      ListEmptyComponent={
        data ? (
          <Notice text={say('noPresets')} />
        ) : (
          <Pending problem={problemOf(error)} onRetry={refetch} />
        )
      }
      renderItem={({item: {name, index}}) => (
        <ListRow
          icon={index === called ? 'check' : 'aim'}
          title={name}
          selected={index === called}
          disabled={disabled}
          onPress={() => call(index)}>
          {index === called && <Paragraph quiet>{say('lastCalled')}</Paragraph>}
        </ListRow>
      )}
    />
  );
};

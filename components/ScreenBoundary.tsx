import type {FC, PropsWithChildren, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useNavigator} from '../helpers/navigation';
import {useServices} from '../helpers/services';
import {useText} from '../helpers/text';
import {Button} from './Button';
import {messages} from './messages';
import {Notice} from './Notice';
import {Screen} from './Screen';

const Failure: FC<FallbackProps> = ({resetErrorBoundary}) => {
  const say = useText(messages);
  return (
    <Notice text={say('screenFailed')}>
      <Button label={say('tryAgain')} onPress={resetErrorBoundary} />
    </Notice>
  );
};

interface Props {
  name: string;
  /** A pushed screen keeps its way back. */
  pushed: boolean;
}

/** Keeps an error in one screen from closing the app, or from leaving a camera turning. */
export const ScreenBoundary: FC<PropsWithChildren<Props>> = ({
  name,
  pushed,
  children,
}) => {
  const say = useText(messages);
  const {ptz, log} = useServices();
  const navigator = useNavigator();

  const onError = (error: unknown): void => {
    ptz.releaseAll();
    // An error's message can quote an address, and an address can be signed.
    log.add(name, String(error).replace(/\S*[/?]\S*/g, '…'));
  };

  const framedFailure = (failure: FallbackProps): ReactNode => (
    <Screen title={say('error')} onBack={pushed ? navigator.back : undefined}>
      <Failure {...failure} />
    </Screen>
  );

  // The outer boundary serves where the fault is in `Screen` itself.
  return (
    <ErrorBoundary onError={onError} FallbackComponent={Failure}>
      <ErrorBoundary onError={onError} fallbackRender={framedFailure}>
        {children}
      </ErrorBoundary>
    </ErrorBoundary>
  );
};

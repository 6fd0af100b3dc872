import {Navigation} from 'react-native-navigation';
import {showFilter, showTab, stackId} from '../helpers/navigation';
import {trackScreens} from '../helpers/visibility';
import {selectAccount} from '../store/account';
import type {App} from '../store/createApp';
import type {State} from '../store/rootReducer';
import {startApp} from '../store/startApp';
import {selectSite} from '../store/view';
import {registerScreens} from './registry';
import {defaultOptions, liveRoot, signInRoot, tabsRoot} from './roots';

type Stage = 'signIn' | 'pickSite' | 'watch';

function stageOf(state: State): Stage {
  if (!selectAccount(state)) {
    return 'signIn';
  }
  return selectSite(state) ? 'watch' : 'pickSite';
}

/** Starts the app, and keeps the navigator's root in line with the store. */
export function launch(app: App, suggestedServer?: string): void {
  let shown: Stage | undefined;

  const show = (): void => {
    const [before, stage] = [shown, stageOf(app.store.getState())];
    shown = stage;
    if (stage === before) {
      return;
    }
    if (stage === 'signIn') {
      Navigation.setRoot({root: signInRoot(suggestedServer)});
    } else if (before === undefined || before === 'signIn') {
      Navigation.setRoot({root: tabsRoot(stage === 'watch')});
    } else {
      if (stage === 'pickSite') {
        showFilter(false);
      }
      showTab('live');
      Navigation.setStackRoot(stackId('live'), liveRoot(stage === 'watch'));
    }
  };

  registerScreens(app);
  trackScreens();
  const started = startApp(app);
  app.store.subscribe(() => shown && show());
  // Android can launch a new activity while JavaScript lives on.
  Navigation.events().registerAppLaunchedListener(async () => {
    Navigation.setDefaultOptions(defaultOptions);
    await started;
    shown = undefined;
    show();
  });
}
